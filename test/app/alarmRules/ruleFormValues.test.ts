import { getInitialRuleValues, parseRuleValues, validateRuleValues } from "../../../src/app/alarmRules/ruleFormValues";
import { buildAlarmRule, ROOM_TEMP } from "../../support/factories";

const VALUES = getInitialRuleValues(ROOM_TEMP, buildAlarmRule());

it.each([
  ["threshold", "-18", -18],
  ["threshold", "7,5", 7.5],
  ["threshold", "-18,5", -18.5],
  ["threshold", "0", 0],
  ["deadband", "", 0],
  ["deadband", "0,5", 0.5],
  ["holdSec", "0", 0],
  ["holdSec", "3600", 3600],
  ["repeatMin", "0", 0],
  ["repeatMin", "1440", 1440],
])("accepts the %s %j", (name, text, expectedValue) => {
  const values = { ...VALUES, [name]: text };
  expect(validateRuleValues(values)).toEqual({});
  expect(parseRuleValues(values)).toHaveProperty(name, expectedValue);
});

it.each([
  ["threshold", "-", "Enter a number."],
  ["threshold", "1,2,3", "Enter a number."],
  ["threshold", "", "Enter a number."],
  ["deadband", "-1", "Enter a number from 0 to 1000000000."],
  ["holdSec", "3601", "Enter a number from 0 to 3600."],
  ["holdSec", "-1", "Enter a number from 0 to 3600."],
  ["holdSec", "1.5", "Enter a whole number."],
  ["repeatMin", "1441", "Enter a number from 0 to 1440."],
  ["repeatMin", "", "Enter a whole number."],
])("rejects the %s %j", (name, text, expectedMessage) => {
  expect(validateRuleValues({ ...VALUES, [name]: text })).toEqual({ [name]: expectedMessage });
});

it("ignores the hidden threshold and deadband of an on condition", () => {
  const values = { ...VALUES, condition: "on", threshold: "-", deadband: "-" } as const;
  expect(validateRuleValues(values)).toEqual({});
  expect(parseRuleValues(values)).toMatchObject({ threshold: null, deadband: 0 });
});
