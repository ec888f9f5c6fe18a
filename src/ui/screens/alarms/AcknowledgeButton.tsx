import { useAcknowledgeAlarm } from "../../../app/alarms/alarmQueries";
import { formatAlarmName } from "../../../app/alarms/alarmTexts";
import { getErrorMessage } from "../../../app/errors/errorMessages";
import { useIsOffline } from "../../../app/live/useIsOffline";
import type { Alarm } from "../../../protocol/api/types";
import { RaisedButton } from "../../components/RaisedButton";
import { showToast } from "../../components/showToast";
import { type LabeledAction, TextLink } from "../../components/TextLink";

/** Needs `key={alarm.id}` in a recycled row, or a pending request would show on another alarm. */
export function AcknowledgeButton({ alarm }: { readonly alarm: Alarm }) {
  const acknowledgeAlarm = useAcknowledgeAlarm(alarm.id);
  const action: LabeledAction = {
    label: "Acknowledge",
    accessibilityLabel: `Acknowledge ${formatAlarmName(alarm)}`,
    busy: acknowledgeAlarm.isPending,
    disabled: useIsOffline(),
    onPress: () => void acknowledgeAlarm.mutateAsync().catch(showFailure),
  };
  return alarm.clearedAt === null ? <RaisedButton {...action} /> : <TextLink {...action} variant="label" />;
}

function showFailure(error: unknown): void {
  showToast({ title: "Not acknowledged", message: getErrorMessage(error), tone: "danger" });
}
