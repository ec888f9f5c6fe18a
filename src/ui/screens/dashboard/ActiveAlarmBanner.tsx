import { useNavigation } from "@react-navigation/native";

import { formatAlarmTitle } from "../../../app/alarms/alarmTitles";
import { useDeviceActiveAlarms } from "../../../app/alarms/useDeviceActiveAlarms";
import { formatCount } from "../../../app/format/numbers";
import { formatElapsedTime } from "../../../app/format/times";
import { useCurrentTime } from "../../../app/time/useCurrentTime";
import type { Device } from "../../../protocol/api/types";
import { Banner } from "../../components/Banner";
import { StrongText } from "../../components/StrongText";
import type { RootNavigation } from "../../navigation/routes";

const NO_BREAK_SPACE = "\u00a0";

export function ActiveAlarmBanner({ device: { id, activeAlarmCount, isShared } }: { readonly device: Device }) {
  const navigation = useNavigation<RootNavigation>();
  const now = useCurrentTime();
  const newestAlarm = useDeviceActiveAlarms(id).data?.[0];

  const message = newestAlarm ? (
    <>
      <StrongText>{formatAlarmTitle(newestAlarm)}</StrongText>{" "}
      {`for ${formatElapsedTime(newestAlarm.startedAt, now)}`.replaceAll(" ", NO_BREAK_SPACE)}
      {activeAlarmCount > 1 && `, and ${formatCount(activeAlarmCount - 1, "more alarm")}`}
    </>
  ) : (
    <StrongText>{formatCount(activeAlarmCount, "active alarm")}</StrongText>
  );
  const openAlarms = () => navigation.navigate("Home", { screen: "Alarms" }, { pop: true });
  // The Alarms tab covers only the devices of which the user is a member.
  return <Banner tone="danger" message={message} onPress={isShared ? undefined : openAlarms} />;
}
