import { createFormValues, parseChannelForm, validateChannelForm } from "../../../src/app/channels/channelFormValues";
import { buildChannel } from "../../support/factories";

const VALID_VALUES = createFormValues(buildChannel());

it.each([
  ["name", " ", "Enter a name."],
  ["name", "a".repeat(21), "Use at most 20 characters."],
  ["onText", "a".repeat(13), "Use at most 12 characters."],
  ["offText", "", "Enter a text, such as “Off”."],
  ["unit", "a".repeat(9), "Use at most 8 characters."],
  ["scaleMin", "1,2,3", "Enter a number."],
  ["scaleMax", "0,0", "The two ends of the scale must differ."],
  ["ctThreshold", "0", "Enter more than 0."],
  ["ctThreshold", "1001", "Enter 1000 or less."],
  ["ctThreshold", "", "Enter a number."],
])("rejects %s %p", (name, text, expectedError) => {
  expect(validateChannelForm({ ...VALID_VALUES, [name]: text })).toEqual({ [name]: expectedError });
});

it("accepts a scaleMin above scaleMax", () => {
  expect(validateChannelForm({ ...VALID_VALUES, scaleMin: "100", scaleMax: "0" })).toEqual({});
});

it("parses a negative number with a decimal comma", () => {
  expect(parseChannelForm({ ...VALID_VALUES, scaleMin: "-18,5" }).scaleMin).toBe(-18.5);
});
