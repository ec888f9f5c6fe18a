import { memo } from "react";

import {
  formatAcknowledgement,
  formatAlarmEnding,
  formatAlarmSubtitle,
  formatPeakValue,
} from "../../../app/alarms/alarmTexts";
import { formatAlarmTitle } from "../../../app/alarms/alarmTitles";
import { ListRow } from "../../components/ListRow";
import { Subtitle } from "../../components/Subtitle";
import { useIsLargeText } from "../../theme/useIsLargeText";
import { AcknowledgeButton } from "./AcknowledgeButton";
import type { AlarmItemProps } from "./ActiveAlarmCard";
import { AlarmNote } from "./AlarmNote";
import { NoteButton } from "./NoteButton";
import { useOpenAlarm } from "./useOpenAlarm";

export const PastAlarmRow = memo(function PastAlarmRow({ alarm, now }: AlarmItemProps) {
  const openProps = useOpenAlarm(alarm);
  const isLargeText = useIsLargeText();
  const title = formatAlarmTitle(alarm);
  const peakText = formatPeakValue(alarm);
  // The first line has the alarm's date, so the acknowledgement repeats it only if it differs.
  const acknowledgement = formatAcknowledgement(alarm, alarm.startedAt);
  const outcome = [formatAlarmEnding(alarm), peakText && `peak ${peakText}`].filter(Boolean).join(" · ");
  const lines = [formatAlarmSubtitle(alarm, now), outcome, acknowledgement];
  const acknowledgeButton = !acknowledgement && <AcknowledgeButton key={alarm.id} alarm={alarm} />;

  return (
    <>
      <ListRow
        {...openProps}
        aria-label={[title, ...lines, alarm.note].filter(Boolean).join(", ")}
        icon={acknowledgement ? "check_circle" : "error"}
        iconTone={acknowledgement ? "secondary" : "warning"}
        title={title}
        subtitle={
          <>
            {lines.map((line, index) => (
              <Subtitle key={index}>{line}</Subtitle>
            ))}
            <AlarmNote note={alarm.note} />
          </>
        }
        trailing={acknowledgement ? <NoteButton alarm={alarm} /> : !isLargeText && acknowledgeButton}
      />
      {isLargeText && acknowledgeButton}
    </>
  );
});
