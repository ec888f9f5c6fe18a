import type { Command, Schemas } from "../../protocol/api/types";
import { getErrorMessage } from "../errors/errorMessages";
import type { CommandFailure } from "./CommandOutcome";
import { COMMAND_TIMEOUT_SECONDS } from "./CommandTracker";

const FAILURE_SUMMARIES: Record<CommandFailure["status"], string> = {
  failed: "failed",
  timeout: "timed out",
  refused: "not changed",
  notSent: "not changed",
  unconfirmed: "not confirmed",
};

const COMMAND_ERROR_MESSAGES: Record<Schemas["CommandFailure"], string> = {
  canceled: "The command was canceled.",
  deviceError: "The device couldn’t carry out the command. Try again.",
  deviceOffline: "The device went offline. Try again once it’s back.",
  irCodeMissing: "The remote has no code for this button yet.",
  irCodeNotCaptured: "No signal came from the remote. Move it closer to the module and try again.",
  irStateUnchanged: "The signal was sent, but the appliance didn’t switch. Check that nothing blocks it.",
  irStateUnknown: "Can’t tell whether the appliance is on or off. Check its linked current sensor.",
  relayServerUnavailable: "The module maker’s service isn’t answering, so nothing was sent.",
};

const POSSIBLE_EFFECTS: Record<Command["type"], string> = {
  set: "It may still have switched.",
  setAnalog: "It may still have changed.",
  irSend: "It may still have switched.",
  irLearn: "Try again.",
  config: "The settings may still have been applied.",
};

/** "Lights timed out", where `subject` is "Lights". */
export function formatFailureTitle(subject: string, failure: CommandFailure): string {
  return `${subject} ${FAILURE_SUMMARIES[failure.status]}`;
}

/** The cause, and what the user can assume or do. */
export function formatFailureMessage(type: Command["type"], failure: CommandFailure): string {
  switch (failure.status) {
    case "failed":
      // A newer server can send an error that this version does not know.
      return COMMAND_ERROR_MESSAGES[failure.command.error ?? "deviceError"] ?? COMMAND_ERROR_MESSAGES.deviceError;
    case "timeout":
      return `No confirmation in ${COMMAND_TIMEOUT_SECONDS[type]} seconds. ${POSSIBLE_EFFECTS[type]}`;
    case "refused":
      return getErrorMessage(failure.error);
    case "notSent":
      return "The command didn’t get through, and won’t be sent later. Try again.";
    case "unconfirmed":
      return `No answer came from the server. ${POSSIBLE_EFFECTS[type]}`;
  }
}
