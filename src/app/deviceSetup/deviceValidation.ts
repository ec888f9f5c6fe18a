import { isSixDigitCode } from "../account/accountValidation";
import { countCodePoints, validateText } from "../forms/textInput";

export const SERIAL_LENGTH = 12;
export const MAX_DEVICE_NAME_LENGTH = 40;
const MAX_SSID_LENGTH = 32;
const MIN_WIFI_PASSWORD_LENGTH = 8;
const MAX_WIFI_PASSWORD_LENGTH = 63;

// U+2010 to U+2015 are the dashes that word processors substitute for a hyphen.
const SERIAL_SEPARATORS = /[\s:\u2010-\u2015-]/g;

export function normalizeSerial(text: string): string {
  return text.normalize("NFKC").replace(SERIAL_SEPARATORS, "").toUpperCase();
}

export function validateSerial(text: string): string | undefined {
  const serial = normalizeSerial(text);
  const invalidCharacter = /[^0-9A-F]/u.exec(serial)?.[0];
  if (invalidCharacter) return `A serial has no “${invalidCharacter}”, only the digits 0–9 and the letters A–F.`;
  return serial.length === SERIAL_LENGTH ? undefined : `The serial has ${SERIAL_LENGTH} characters: 0–9 and A–F.`;
}

export function validatePairingCode(code: string): string | undefined {
  return isSixDigitCode(code) ? undefined : "The pairing code has 6 digits.";
}

export function validateDeviceName(text: string): string | undefined {
  return validateText(text, { maxLength: MAX_DEVICE_NAME_LENGTH, requiredMessage: "Enter a name." });
}

export function validateSsid(ssid: string): string | undefined {
  if (ssid === "") return "Enter the network name.";
  const isTooLong = countCodePoints(ssid) > MAX_SSID_LENGTH;
  return isTooLong ? `A network name has at most ${MAX_SSID_LENGTH} characters.` : undefined;
}

export function validateWifiPassword(password: string): string | undefined {
  const length = countCodePoints(password);
  if (length === 0 || (length >= MIN_WIFI_PASSWORD_LENGTH && length <= MAX_WIFI_PASSWORD_LENGTH)) return undefined;
  return `Use ${MIN_WIFI_PASSWORD_LENGTH} to ${MAX_WIFI_PASSWORD_LENGTH} characters, or none for an open network.`;
}

/** An SSID and a Wi-Fi password are never trimmed, but a keyboard suggestion can append a space unnoticed. */
export function getWhitespaceHint(text: string): string | undefined {
  return text === text.trim() ? undefined : "This starts or ends with a space, which is sent too.";
}
