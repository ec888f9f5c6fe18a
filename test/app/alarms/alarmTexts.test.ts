import { formatAcknowledgement, formatAlarmOutcome } from "../../../src/app/alarms/alarmTexts";
import { ACKNOWLEDGED, buildAlarm, CLEARED } from "../../support/factories";

it.each([
  ["rule", "normal", "Back to normal"],
  ["deviceOffline", "normal", "Back online"],
  ["sensorFault", "normal", "Reading again"],
  ["rule", "ruleDisabled", "Rule turned off by Site manager"],
  ["rule", "ruleShelved", "Rule paused by Site manager"],
  ["rule", "ruleChanged", "Rule changed by Site manager"],
  ["rule", "ruleDeleted", "Rule deleted by Site manager"],
  ["sensorFault", "ruleDeleted", "Rule deleted by Site manager"],
] as const)("formats the end of a %s alarm with the reason %s", (kind, clearReason, expectedText) => {
  const alarm = buildAlarm({ ...CLEARED, kind, clearReason, clearedByName: "Site manager", threshold: null });
  expect(formatAlarmOutcome(alarm)).toBe(`${expectedText} after 7\u00a0min`);
});

it.each([
  ["2027-01-08T23:00:00", "Acknowledged by Night shift at 14:25"],
  ["2027-01-09T01:00:00", "Acknowledged by Night shift on 8 Jan, 14:25"],
])("formats an acknowledgement as seen at %s", (now, expectedText) => {
  expect(formatAcknowledgement(buildAlarm(ACKNOWLEDGED), now)).toBe(expectedText);
});
