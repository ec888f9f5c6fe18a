import { countCodePoints, normalizeText, validateText } from "../forms/textInput";

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

// Catches typing errors only. The server applies the full address syntax.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function normalizeEmail(text: string): string {
  return normalizeText(text).toLowerCase();
}

export function validateEmail(text: string): string | undefined {
  const email = normalizeEmail(text);
  if (email === "") return "Enter an e-mail address.";
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email) ? undefined : "Enter a valid e-mail address.";
}

export function validateDisplayName(text: string): string | undefined {
  return validateText(text, { maxLength: MAX_DISPLAY_NAME_LENGTH, requiredMessage: "Enter your name." });
}

export function validateCurrentPassword(password: string): string | undefined {
  return password === "" ? "Enter your password." : undefined;
}

export function validateNewPassword(password: string): string | undefined {
  const length = countCodePoints(password);
  if (length < MIN_PASSWORD_LENGTH) return `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
  return length > MAX_PASSWORD_LENGTH ? `Use at most ${MAX_PASSWORD_LENGTH} characters.` : undefined;
}

export function isSixDigitCode(code: string): boolean {
  return /^\d{6}$/.test(code);
}

export function validateOneTimeCode(code: string): string | undefined {
  return isSixDigitCode(code) ? undefined : "Enter the 6 digits from the e-mail.";
}
