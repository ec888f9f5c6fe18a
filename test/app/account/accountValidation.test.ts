import {
  normalizeEmail,
  validateCurrentPassword,
  validateDisplayName,
  validateEmail,
  validateNewPassword,
  validateOneTimeCode,
} from "../../../src/app/account/accountValidation";

it("trims and lowercases a pasted address", () => {
  expect(normalizeEmail(" Owner@Example.com ")).toBe("owner@example.com");
});

it.each([
  [" Owner@Example.com ", undefined],
  ["owner+dock@example.com\n", undefined],
  [" ", "Enter an e-mail address."],
  ["owner@example", "Enter a valid e-mail address."],
  ["night shift@example.com", "Enter a valid e-mail address."],
])("validates the address %j", (text, expected) => {
  expect(validateEmail(text)).toBe(expected);
});

it.each([
  [254, undefined],
  [255, "Enter a valid e-mail address."],
])("validates an address of %i characters", (length, expected) => {
  expect(validateEmail("@example.com".padStart(length, "a"))).toBe(expected);
});

it.each([
  [0, "Enter your name."],
  [1, undefined],
  [40, undefined],
  [41, "Use at most 40 characters."],
])("validates a display name of %i characters between spaces", (length, expected) => {
  expect(validateDisplayName(` ${"a".repeat(length)} `)).toBe(expected);
});

it.each([
  [7, "Use at least 8 characters."],
  [8, undefined],
  [128, undefined],
  [129, "Use at most 128 characters."],
])("validates a new password of %i code points", (length, expected) => {
  expect(validateNewPassword("🔑".repeat(length))).toBe(expected);
});

it.each([
  ["", "Enter your password."],
  ["a", undefined],
])("validates the current password %j", (password, expected) => {
  expect(validateCurrentPassword(password)).toBe(expected);
});

it("accepts a one-time code with leading zeros", () => {
  expect(validateOneTimeCode("001234")).toBeUndefined();
});

it.each(["", "12345", "1234567", "12345a"])("rejects the one-time code %j", (code) => {
  expect(validateOneTimeCode(code)).toBe("Enter the 6 digits from the e-mail.");
});
