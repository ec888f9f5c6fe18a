import { StyleSheet } from "react-native";

import { formatDetectionPreview } from "../../../app/channels/channelPreviews";
import { listCtChannels } from "../../../app/channels/channelSettings";
import { Banner } from "../../components/Banner";
import { Card } from "../../components/Card";
import { LabeledValue } from "../../components/LabeledValue";
import { NumberField } from "../../components/NumberField";
import { SectionHeader } from "../../components/SectionHeader";
import { SPACING } from "../../theme/metrics";
import { CtLinkField, type CtLinkProps } from "./CtLinkField";
import { formatValueParts } from "./formatValueParts";

const LOCK_NOTE = "This remote has alarm rules, so only the owner can change its detection or delete it.";
const LINK_HINT = "Link the sensor on the appliance’s power cable to see whether it’s on or off.";
const THRESHOLD_HINT =
  "Choose more than the appliance draws when it’s off, and less than it draws when it’s on but idle.";

export function IrDetectionFields({ isLocked, ...linkProps }: CtLinkProps & { readonly isLocked: boolean }) {
  const { form, device, isLive } = linkProps;
  const ct = listCtChannels(device).find(({ index }) => index === form.values.linkedCtIndex);
  const tone = isLive ? "default" : "secondary";
  return (
    <>
      <SectionHeader title="On and off detection" />
      {isLocked && <Banner icon="lock" message={LOCK_NOTE} />}
      <CtLinkField {...linkProps} hint={ct ? undefined : LINK_HINT} disabled={isLocked} />
      {ct && (
        <Card style={styles.preview}>
          <LabeledValue label={isLive ? "Drawing now" : "Last known"} {...formatValueParts(ct)} tone={tone} />
          <LabeledValue label="Reads as" value={formatDetectionPreview(form.values, ct.state.value)} tone={tone} />
        </Card>
      )}
      <NumberField
        {...form.getFieldProps("ctThreshold")}
        label="Counts as on from"
        unit="A"
        hint={THRESHOLD_HINT}
        signed={false}
        editable={!isLocked}
      />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.gap },
});
