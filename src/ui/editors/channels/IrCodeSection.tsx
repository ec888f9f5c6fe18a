import { useState } from "react";
import { StyleSheet } from "react-native";

import { useDeleteIrCode } from "../../../app/channels/channelMutations";
import { findIrCode, IR_SLOT_LABELS, IR_SLOTS, type IrSlot, usesToggleCode } from "../../../app/channels/irCodes";
import { formatDate } from "../../../app/format/times";
import { useIsOffline } from "../../../app/live/useIsOffline";
import { useCurrentTime } from "../../../app/time/useCurrentTime";
import type { Channel } from "../../../protocol/api/types";
import { Banner } from "../../components/Banner";
import { IconButton } from "../../components/IconButton";
import { ListGroup } from "../../components/ListGroup";
import { ListRow } from "../../components/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import { ThemedText } from "../../components/ThemedText";
import { SPACING } from "../../theme/metrics";
import { useIsLargeText } from "../../theme/useIsLargeText";
import { ActionConfirmationDialog } from "../ActionConfirmationDialog";

interface IrCodeSectionProps {
  readonly channel: Channel;
  readonly canLearn: boolean;
  readonly onLearn: (slot: IrSlot) => void;
}

export function IrCodeSection(rowProps: IrCodeSectionProps) {
  const { channel } = rowProps;
  return (
    <>
      <SectionHeader title="Saved codes" />
      {usesToggleCode(channel) && channel.linkedCtIndex === null && (
        <Banner
          tone="warning"
          icon="link_off"
          title="Toggle needs a current sensor"
          message="Link one to this remote. Toggle is sent only when it’s known whether the appliance is on or off."
        />
      )}
      <ListGroup>
        {IR_SLOTS.map((slot) => (
          <IrCodeRow key={slot} slot={slot} {...rowProps} />
        ))}
      </ListGroup>
    </>
  );
}

function IrCodeRow({ channel, slot, canLearn, onLearn }: IrCodeSectionProps & { readonly slot: IrSlot }) {
  const now = useCurrentTime();
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const deleteIrCode = useDeleteIrCode(channel);
  const [isConfirming, setIsConfirming] = useState(false);

  const code = findIrCode(channel, slot);
  const label = IR_SLOT_LABELS[slot];
  const actionLabel = code ? "Replace" : "Learn";
  const emptySlotText = slot === "toggle" ? "For remotes with one power button" : "Not learned yet";
  const statusText = code ? `Learned ${formatDate(code.learnedAt, now)}` : emptySlotText;
  return (
    <>
      <ListRow
        aria-label={`${actionLabel} ${label} code`}
        accessibilityHint={statusText}
        icon={code ? "check_circle" : "radio_button_unchecked"}
        iconTone={code ? "success" : "secondary"}
        title={label}
        subtitle={statusText}
        value={
          isLargeText ? (
            actionLabel
          ) : (
            <ThemedText variant="label" weight="semiBold" tone={canLearn ? "link" : "secondary"}>
              {actionLabel}
            </ThemedText>
          )
        }
        trailing={
          code && (
            <IconButton
              icon="delete"
              label={`Remove ${label} code`}
              size={22}
              tone="secondary"
              disabled={isOffline}
              onPress={() => setIsConfirming(true)}
              style={styles.removeButton}
            />
          )
        }
        disabled={!canLearn}
        onPress={() => onLearn(slot)}
      />
      <ActionConfirmationDialog
        visible={isConfirming}
        title={`Remove the ${label} code?`}
        consequence="To learn it again, someone has to point the remote at the module."
        confirmLabel="Remove"
        onConfirm={() => deleteIrCode.mutateAsync(slot)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -SPACING.gap },
});
