import { useNavigation } from "@react-navigation/native";

import { useDeleteIrEntry } from "../../../app/channels/channelMutations";
import { formatHardwareLabel } from "../../../app/channels/channelSettings";
import { useChannelForm } from "../../../app/channels/useChannelForm";
import { useChannelRules } from "../../../app/channels/useChannelRules";
import { isBinaryKind } from "../../../app/format/channelValues";
import { useDeviceConnection } from "../../../app/live/useConnection";
import { useIsOffline } from "../../../app/live/useIsOffline";
import type { Channel, Device } from "../../../protocol/api/types";
import { Banner } from "../../components/Banner";
import { showToast } from "../../components/showToast";
import type { RootNavigation } from "../../navigation/routes";
import { EditorLayout } from "../EditorLayout";
import { getSaveErrorMessage } from "../getSaveErrorMessage";
import { ChannelRuleSection } from "./ChannelRuleSection";
import { ChannelTextFields } from "./ChannelTextFields";
import { ChannelValueCard } from "./ChannelValueCard";
import { FavoriteStarButton } from "./FavoriteStarButton";
import { IrCodeSection } from "./IrCodeSection";
import { IrDetectionFields } from "./IrDetectionFields";
import { IrEntryDeleteRow } from "./IrEntryDeleteRow";
import { RelayOptionFields } from "./RelayOptionFields";
import { RuleChangeDialog } from "./RuleChangeDialog";
import { ScaleFields } from "./ScaleFields";

const TEST_DEVICE_NOTE =
  "Everyone shares the test device, so you can change only names and texts. They stay on this phone.";

interface ChannelEditorProps {
  readonly device: Device;
  /** Without it, the editor adds an IR entry. */
  readonly channel?: Channel;
}

export function ChannelEditor({ device, channel }: ChannelEditorProps) {
  const navigation = useNavigation<RootNavigation>();
  const { canControl: isLive } = useDeviceConnection(device.id);
  const isOffline = useIsOffline();
  const rules = useChannelRules(device.id, channel?.id);
  const form = useChannelForm(device, channel, closeEditor);
  const deleteIrEntry = useDeleteIrEntry(device.id);

  const kind = channel?.kind ?? "ir";
  const isLocked = device.role !== "owner" && rules.length > 0;

  function closeEditor(newEntry?: Channel): void {
    // The user can leave while a request is pending.
    if (!navigation.isFocused()) return;
    if (newEntry) navigation.replace("IrLearn", { deviceId: device.id, channelId: newEntry.id });
    else navigation.goBack();
  }

  async function deleteEntry({ id, name }: Channel): Promise<void> {
    await deleteIrEntry.mutateAsync({ id, confirmRuleChange: rules.length > 0 });
    closeEditor();
    showToast({ title: `${name} deleted`, tone: "success" });
  }

  const isDeleting = deleteIrEntry.isPending || deleteIrEntry.isSuccess;
  return (
    <EditorLayout
      title={getEditorTitle(channel)}
      subtitle={channel ? `${formatHardwareLabel(channel)} · ${device.name}` : device.name}
      headerActions={channel && <FavoriteStarButton channel={channel} />}
      saveForm={{ ...form, formError: form.isConfirmingRuleChange ? undefined : getSaveErrorMessage(form) }}
      hasUnsavedChanges={form.hasUnsavedChanges && !isDeleting}
      worksOffline={device.isShared}
    >
      {device.isShared && <Banner icon="smartphone" message={TEST_DEVICE_NOTE} />}
      {channel && (kind !== "adc" || device.isShared) && (
        <ChannelValueCard channel={channel} values={form.values} isLive={isLive} />
      )}
      <ChannelTextFields form={form} hasStateTexts={isBinaryKind(kind)} isNew={!channel} />
      {!device.isShared && (
        <>
          {kind === "relay" && <RelayOptionFields form={form} device={device} isLive={isLive} />}
          {kind === "ir" && <IrDetectionFields form={form} device={device} isLive={isLive} isLocked={isLocked} />}
          {channel?.kind === "adc" && (
            <ScaleFields form={form} rawValue={channel.state.rawValue} isLive={isLive} isLocked={isLocked} />
          )}
          {channel?.kind === "ir" && (
            <IrCodeSection
              channel={{ ...channel, linkedCtIndex: form.values.linkedCtIndex }}
              canLearn={!isOffline}
              onLearn={(slot) => navigation.navigate("IrLearn", { deviceId: device.id, channelId: channel.id, slot })}
            />
          )}
          {channel && device.role === "owner" && <ChannelRuleSection channel={channel} rules={rules} />}
          {channel?.kind === "ir" && !isLocked && (
            <IrEntryDeleteRow
              channel={channel}
              rules={rules}
              disabled={isOffline}
              onDelete={() => deleteEntry(channel)}
            />
          )}
        </>
      )}
      {channel && <RuleChangeDialog form={form} channel={channel} rules={rules} />}
    </EditorLayout>
  );
}

function getEditorTitle(channel: Channel | undefined): string {
  if (!channel) return "Add remote";
  return channel.kind === "ir" ? "Edit remote" : "Edit channel";
}
