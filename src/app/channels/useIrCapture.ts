import { useState } from "react";

import { hasErrorCode } from "../../protocol/api/ApiError";
import type { Channel } from "../../protocol/api/types";
import { formatFailureMessage } from "../commands/commandMessages";
import type { CommandOutcome } from "../commands/CommandOutcome";
import { useCommand } from "../commands/useCommand";

export const LEARN_WINDOW_SECONDS = 20;

export type IrCapture =
  | { readonly status: "idle" }
  /** `startedAt` is in epoch milliseconds. */
  | { readonly status: "listening"; readonly startedAt: number }
  | { readonly status: "captured"; readonly payload: string }
  | { readonly status: "failed"; readonly title: string; readonly message: string };

interface IrCaptureControl {
  readonly capture: IrCapture;
  readonly startCapture: () => void;
  /** Returns to "idle", and ignores a code that is still to arrive. */
  readonly discardCapture: () => void;
}

export function useIrCapture({ id, deviceId }: Channel): IrCaptureControl {
  const { mutate, isPending, submittedAt, data: outcome } = useCommand(deviceId);
  const [isActive, setIsActive] = useState(false);

  function startCapture(): void {
    // A learn window cannot be closed early and the server refuses a second one, so an open one is resumed.
    if (!isPending) mutate({ type: "irLearn", channelId: id });
    setIsActive(true);
  }

  const activeCapture: IrCapture = outcome ? convertOutcome(outcome) : { status: "listening", startedAt: submittedAt };
  return {
    capture: isActive ? activeCapture : { status: "idle" },
    startCapture,
    discardCapture: () => setIsActive(false),
  };
}

function convertOutcome(outcome: CommandOutcome): IrCapture {
  if (outcome.status === "done") {
    const { command } = outcome;
    if (command.payload) return { status: "captured", payload: command.payload };
    return convertOutcome({ status: "failed", command: { ...command, error: "irCodeNotCaptured" } });
  }
  if (outcome.status === "refused" && hasErrorCode(outcome.error, "commandInProgress")) {
    const message = `It’s still listening for an earlier attempt. Try again in ${LEARN_WINDOW_SECONDS} seconds.`;
    return { status: "failed", title: "The module is busy", message };
  }
  const hasNoSignal = outcome.status === "failed" && outcome.command.error === "irCodeNotCaptured";
  const title = hasNoSignal ? "Nothing captured" : "Couldn’t learn the code";
  return { status: "failed", title, message: formatFailureMessage("irLearn", outcome) };
}
