import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { formatAcknowledgement, formatAlarmOutcome, formatAlarmSubtitle } from "../../../app/alarms/alarmTexts";
import { formatAlarmTitle } from "../../../app/alarms/alarmTitles";
import { attachUnits } from "../../../app/format/attachUnits";
import { ListRow } from "../../components/ListRow";
import { Subtitle } from "../../components/Subtitle";
import { SPACING } from "../../theme/metrics";
import { joinLabelParts } from "../joinLabelParts";
import { useIsNarrowerThan } from "../useIsNarrowerThan";
import { AcknowledgeButton } from "./AcknowledgeButton";
import type { AlarmItemProps } from "./ActiveAlarmCard";
import { AlarmNote } from "./AlarmNote";
import { NoteButton } from "./NoteButton";
import { useOpenAlarm } from "./useOpenAlarm";

const MIN_SIDE_BY_SIDE_WIDTH = 360;

export const PastAlarmRow = memo(function PastAlarmRow({ alarm, now }: AlarmItemProps) {
  const openProps = useOpenAlarm(alarm);
  const isStacked = useIsNarrowerThan(MIN_SIDE_BY_SIDE_WIDTH);
  const title = formatAlarmTitle(alarm);
  // The first line has the alarm's date, so the acknowledgement repeats it only if it differs.
  const acknowledgement = formatAcknowledgement(alarm, alarm.startedAt);
  const lines = [formatAlarmSubtitle(alarm, now), formatAlarmOutcome(alarm), acknowledgement];
  const acknowledgeButton = !acknowledgement && <AcknowledgeButton key={alarm.id} alarm={alarm} />;

  return (
    <>
      <ListRow
        {...openProps}
        aria-label={joinLabelParts([title, ...lines, alarm.note])}
        icon={acknowledgement ? "check_circle" : "error"}
        iconTone={acknowledgement ? "secondary" : "warning"}
        title={attachUnits(title)}
        subtitle={
          <>
            {lines.map((line, index) => (
              <Subtitle key={index}>{line}</Subtitle>
            ))}
            <AlarmNote note={alarm.note} />
          </>
        }
        trailing={acknowledgement ? <NoteButton alarm={alarm} /> : !isStacked && acknowledgeButton}
      />
      {isStacked && acknowledgeButton && <View style={styles.stackedButton}>{acknowledgeButton}</View>}
    </>
  );
});

const styles = StyleSheet.create({
  stackedButton: { alignSelf: "flex-end", marginTop: -SPACING.small, paddingHorizontal: SPACING.card },
});
