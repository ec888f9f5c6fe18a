import { ApiError, type ApiErrorCode } from "../../protocol/api/ApiError";
import type { Schemas } from "../../protocol/api/types";
import { formatDuration } from "../format/times";

type FieldErrorCode = Schemas["FieldErrorCode"];

const FALLBACK_MESSAGE = "Something went wrong. Try again.";

const ERROR_MESSAGES: Record<ApiErrorCode, string> = {
  alarmNotAcknowledged: "Acknowledge the alarm before adding a note.",
  alreadyClaimed: "This module is already on an account. Its owner can invite you, or delete it first.",
  badRequest: "The server didn’t understand the app. Update Farpanel and try again.",
  commandExpired: "The connection was too slow, so nothing was sent. Try again.",
  commandIdInUse: "The command wasn’t sent. Try again.",
  commandInProgress: "The device is still working on the last request. Wait for it to finish.",
  commandQueueFull: "Too many commands are waiting for this output. Try again in a few seconds.",
  deviceOffline: "The device is offline, so nothing was sent.",
  emailNotVerified: "Confirm your e-mail address first.",
  exportLimitReached: "You have too many exports right now. Try again later.",
  forbidden: "You don’t have permission to do this.",
  internalError: "The server ran into a problem. Try again in a moment.",
  invalidCredentials: "That e-mail and password don’t match.",
  irEntryLimitReached: "A device can have 10 remotes. Delete one to add another.",
  mailUnavailable: "The e-mail couldn’t be sent. Try again in a few minutes.",
  networkFailure: "Can’t reach the server. Check your connection and try again.",
  notFound: "This was deleted, or you no longer have access to it.",
  ownedDevicesUnconfirmed: "The devices you own have changed. Check the list and confirm again.",
  ownerRequired: "A device needs an owner. Make another member the owner first.",
  payloadTooLarge: "That’s too much to send. Shorten it and try again.",
  rateLimited: "Too many attempts. Try again later.",
  relayServerUnavailable: "The module maker’s service isn’t answering. Try again in a few minutes.",
  ruleChangeUnconfirmed: "This change affects alarm rules. Check them and confirm.",
  ruleLimitReached: "A device can have 20 rules. Delete one to add another.",
  serviceUnavailable: "The server isn’t available right now. Try again in a few minutes.",
  unauthorized: "You’ve been signed out. Sign in again.",
  validationFailed: "Check what you entered and try again.",
};

const FIELD_ERROR_MESSAGES: Record<FieldErrorCode, string> = {
  duplicate: "This is already in use.",
  incorrect: "This isn’t right. Check it and try again.",
  invalid: "This isn’t valid. Check it and try again.",
  outOfRange: "This is outside the allowed range.",
  required: "Fill this in.",
  tooLong: "This is too long.",
  tooShort: "This is too short.",
};

const MESSAGES_BY_FIELD: Record<string, Partial<Record<FieldErrorCode, string>>> = {
  code: { incorrect: "That code is wrong or has expired." },
  email: { invalid: "Enter a valid e-mail address.", duplicate: "This address already has an account." },
  pairingCode: { incorrect: "That serial and pairing code don’t match a module. Check the label." },
  password: { incorrect: "That password is wrong.", required: "Enter your password." },
};

/** Returns the cause of any failure in the user's words. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return FALLBACK_MESSAGE;
  if (error.code === "rateLimited" && error.retryAfterSeconds) {
    return `Too many attempts. Try again in ${formatRetryDelay(error.retryAfterSeconds)}.`;
  }
  // A newer server can send a code that this version does not know.
  return ERROR_MESSAGES[error.code] ?? FALLBACK_MESSAGE;
}

export function getFieldErrorMessage(fieldName: string, code: FieldErrorCode): string {
  return MESSAGES_BY_FIELD[fieldName]?.[code] ?? FIELD_ERROR_MESSAGES[code] ?? FIELD_ERROR_MESSAGES.invalid;
}

function formatRetryDelay(seconds: number): string {
  return formatDuration(seconds < 60 ? seconds : Math.ceil(seconds / 60) * 60);
}
