import { StyleSheet, View } from "react-native";

import { formatPeakValue } from "../../../app/alarms/alarmTexts";
import { useDevice } from "../../../app/devices/deviceQueries";
import { formatChannelState, getValueCaption } from "../../../app/format/channelValues";
import { useDeviceConnection } from "../../../app/live/useConnection";
import type { Alarm } from "../../../protocol/api/types";
import { LabeledValue } from "../../components/LabeledValue";
import { SPACING } from "../../theme/metrics";

/** The live value and the peak of an active alarm that has a threshold. */
export function AlarmValues({ alarm }: { readonly alarm: Alarm }) {
  const channel = useDevice(alarm.deviceId).data?.channels.find(({ id }) => id === alarm.channel?.id);
  const { canControl: isLive } = useDeviceConnection(alarm.deviceId);
  return (
    <View style={styles.values}>
      <LabeledValue
        label={getValueCaption(isLive || !channel)}
        value={channel ? formatChannelState(channel) : "–"}
        tone={isLive ? "default" : "secondary"}
      />
      <LabeledValue label="Peak" value={formatPeakValue(alarm) ?? "–"} />
    </View>
  );
}

const styles = StyleSheet.create({
  values: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.small },
});
