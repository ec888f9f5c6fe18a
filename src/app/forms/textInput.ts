import { formatCount } from "../format/numbers";

export interface TextConstraints {
  readonly maxLength: number;
  /** The message for empty text, such as "Enter a name." Without it, empty text is valid. */
  readonly requiredMessage?: string;
}

/** Returns `text` as the server stores it: trimmed and in NFC. */
export function normalizeText(text: string): string {
  return text.trim().normalize("NFC");
}

/** Counts as the server does, where `String.length` would count an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the length that counts toward the limit of a name or a note. */
export function getTextLength(text: string): number {
  return countCodePoints(normalizeText(text));
}

/** Returns the message to show under the field, or undefined if `text` is valid. */
export function validateText(text: string, { maxLength, requiredMessage }: TextConstraints): string | undefined {
  const length = getTextLength(text);
  if (length === 0) return requiredMessage;
  return length > maxLength ? `Use at most ${formatCount(maxLength, "character")}.` : undefined;
}
