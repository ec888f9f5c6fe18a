import { getInitialRuleValues } from "../../../src/app/alarmRules/ruleFormValues";
import { buildRuleSummary, formatClearingValue } from "../../../src/app/alarmRules/ruleSummary";
import { buildAlarmRule, ROOM_TEMP } from "../../support/factories";

const VALUES = getInitialRuleValues(ROOM_TEMP, buildAlarmRule());

it.each([
  [{}, "Alarm when Room temp stays above 8 °C for 1 min. Remind every 15 min until someone acknowledges."],
  [
    { repeatMin: "0", deadband: "0.5" },
    "Alarm when Room temp stays above 8 °C for 1 min. Notify once, with no reminders. Clears at 7.5 °C.",
  ],
  [{ holdSec: "0", repeatMin: "0" }, "Alarm when Room temp is above 8 °C. Notify once, with no reminders."],
  [
    { threshold: "-", holdSec: "3601", repeatMin: "60" },
    "Alarm when Room temp stays above … °C for …. Remind every hour until someone acknowledges.",
  ],
])("summarizes a rule with %j", (changes, expectedText) => {
  const parts = buildRuleSummary({ ...VALUES, ...changes }, ROOM_TEMP);
  expect(parts.map((part) => (typeof part === "string" ? part : part.strong)).join("")).toBe(expectedText);
});

it.each([
  ["above", "8", "0.5", "Clears at 7.5 °C"],
  ["below", "-18", "0,5", "Clears at −17.5 °C"],
  ["below", "0.1", "0.2", "Clears at 0.3 °C"],
  ["above", "", "0.5", null],
] as const)("explains where %s %j with the deadband %j clears", (condition, threshold, deadband, expectedText) => {
  expect(formatClearingValue({ ...VALUES, condition, threshold, deadband }, ROOM_TEMP)).toBe(expectedText);
});
