import { useNavigation } from "@react-navigation/native";

import { isRecordedKind } from "../../../app/trends/useTrend";
import type { Alarm } from "../../../protocol/api/types";
import type { RootNavigation } from "../../navigation/routes";

/** Returns the props of a button that opens the alarm's trend, or the device if the alarm has no trend. */
export function useOpenAlarm({ deviceId, channel, startedAt, clearedAt }: Alarm) {
  const navigation = useNavigation<RootNavigation>();
  if (channel && isRecordedKind(channel.kind)) {
    const params = { channelId: channel.id, at: startedAt };
    return {
      accessibilityHint: "Opens its trend",
      onPress: () => navigation.navigate("Device", { deviceId, screen: "Trends", params }),
    };
  }
  const screen = clearedAt === null ? "Dashboard" : "History";
  return {
    accessibilityHint: `Opens the device’s ${screen}`,
    onPress: () => navigation.navigate("Device", { deviceId, screen }),
  };
}
