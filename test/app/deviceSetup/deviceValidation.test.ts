import {
  getWhitespaceHint,
  normalizeSerial,
  validateDeviceName,
  validatePairingCode,
  validateSerial,
  validateSsid,
  validateWifiPassword,
} from "../../../src/app/deviceSetup/deviceValidation";

it.each(["a4:cf:12:b0:3e:7d", "A4-CF-12-B0-3E-7D", " a4cf 12b0 3e7d\n", "A4CF–12B0–3E7D", "Ａ４ＣＦ１２Ｂ０３Ｅ７Ｄ"])(
  "normalizes the pasted serial %j",
  (text) => {
    expect(normalizeSerial(text)).toBe("A4CF12B03E7D");
  },
);

it.each(["A4CF12B03E7D", "a4:cf:12:b0:3e:7d"])("accepts the serial %j", (text) => {
  expect(validateSerial(text)).toBeUndefined();
});

it.each(["", "A4CF12B03E7", "A4CF12B03E7D0"])("rejects the serial %j", (text) => {
  expect(validateSerial(text)).toBe("The serial has 12 characters: 0–9 and A–F.");
});

it("names a character that no serial has", () => {
  expect(validateSerial("A4CF12BO3E7D")).toBe("A serial has no “O”, only the digits 0–9 and the letters A–F.");
});

it("accepts a pairing code with leading zeros", () => {
  expect(validatePairingCode("004821")).toBeUndefined();
});

it.each(["", "48213", "4821390", "48213a"])("rejects the pairing code %j", (code) => {
  expect(validatePairingCode(code)).toBe("The pairing code has 6 digits.");
});

it.each([
  [0, "Enter a name."],
  [1, undefined],
  [40, undefined],
  [41, "Use at most 40 characters."],
])("validates a device name of %i characters", (length, expected) => {
  expect(validateDeviceName("a".repeat(length))).toBe(expected);
});

it.each([
  [0, "Enter the network name."],
  [1, undefined],
  [32, undefined],
  [33, "A network name has at most 32 characters."],
])("validates an SSID of %i characters", (length, expected) => {
  expect(validateSsid("a".repeat(length))).toBe(expected);
});

it.each([0, 8, 63])("accepts a Wi-Fi password of %i characters", (length) => {
  expect(validateWifiPassword("a".repeat(length))).toBeUndefined();
});

it.each([1, 7, 64])("rejects a Wi-Fi password of %i characters", (length) => {
  expect(validateWifiPassword("a".repeat(length))).toBe("Use 8 to 63 characters, or none for an open network.");
});

it.each([
  ["Dock ", "This starts or ends with a space, which is sent too."],
  ["Loading dock", undefined],
])("returns a hint for surrounding whitespace only: %j", (text, expected) => {
  expect(getWhitespaceHint(text)).toBe(expected);
});
