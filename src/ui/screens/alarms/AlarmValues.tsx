import { StyleSheet, View } from "react-native";

import { getPeakLabel } from "../../../app/alarms/alarmTexts";
import { useDevice } from "../../../app/devices/deviceQueries";
import { getValueCaption } from "../../../app/format/channelValues";
import { formatRecordedNumber } from "../../../app/format/recordedValues";
import { useDeviceConnection } from "../../../app/live/useConnection";
import type { Alarm } from "../../../protocol/api/types";
import { LabeledValue } from "../../components/LabeledValue";
import { formatValueParts } from "../../editors/channels/formatValueParts";
import { SPACING } from "../../theme/metrics";

const MISSING_VALUE = { value: "–" };

/** The live value and the peak of an active alarm that has a threshold. */
export function AlarmValues({ alarm }: { readonly alarm: Alarm }) {
  const channel = useDevice(alarm.deviceId).data?.channels.find(({ id }) => id === alarm.channel?.id);
  const { canControl: isLive } = useDeviceConnection(alarm.deviceId);
  return (
    <View style={styles.values}>
      <LabeledValue
        label={getValueCaption(isLive || !channel)}
        {...(channel ? formatValueParts(channel) : MISSING_VALUE)}
        tone={isLive ? "default" : "secondary"}
      />
      <LabeledValue label={getPeakLabel(alarm)} {...formatPeakParts(alarm)} />
    </View>
  );
}

function formatPeakParts({ channel, peakValue, unit }: Alarm): { value: string; unit?: string } {
  if (!channel || peakValue === null) return MISSING_VALUE;
  return { value: formatRecordedNumber(channel, peakValue, unit), unit };
}

const styles = StyleSheet.create({
  values: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.small },
});
