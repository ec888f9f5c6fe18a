import { getTextLength, validateText } from "../../../src/app/forms/textInput";

describe("getTextLength", () => {
  it.each([
    ["surrounding spaces", "  Fan ", 3],
    ["a combining accent", "Cafe\u0301", 4],
    ["decomposed Korean", "냉장고".normalize("NFD"), 3],
    ["an emoji", "🧊", 1],
  ])("counts text with %s as the server does", (_description, text, expected) => {
    expect(getTextLength(text)).toBe(expected);
  });
});

describe("validateText", () => {
  it("accepts text of exactly maxLength", () => {
    expect(validateText("🧊".repeat(20), { maxLength: 20 })).toBeUndefined();
  });

  it("names the limit for longer text", () => {
    expect(validateText("a".repeat(21), { maxLength: 20 })).toBe("Use at most 20 characters.");
  });

  it("treats only spaces as missing", () => {
    expect(validateText("  ", { maxLength: 20, requiredMessage: "Enter a name." })).toBe("Enter a name.");
  });
});
