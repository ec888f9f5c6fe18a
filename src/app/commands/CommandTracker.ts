import { unwrapResponse } from "../../protocol/api/apiClient";
import { ApiError, hasErrorCode } from "../../protocol/api/ApiError";
import type { Command } from "../../protocol/api/types";
import type { Services } from "../services/createServices";
import type { CommandOutcome } from "./CommandOutcome";

export const COMMAND_TIMEOUT_SECONDS: Record<Command["type"], number> = {
  set: 10,
  setAnalog: 10,
  irSend: 10,
  irLearn: 25,
  config: 60,
};

const STATUS_REPLY_TIMEOUT_MS = 4000;
const POLL_INTERVAL_MS = 1000;
// An IR toggle stays pending for up to 8 s past its deadline, until the appliance's state has settled.
const MAX_POLL_COUNT = 12;

export interface CommandServices {
  readonly api: Services["api"];
  readonly serverClock: Services["serverClock"];
  readonly liveConnection: Pick<Services["liveConnection"], "connection" | "subscribeToCommands">;
}

/**
 * Follows one command to its outcome, and only ever reads. The deadline is a timer rather than `expiresAt`, because
 * the phone's clock can differ from the server's.
 */
export class CommandTracker {
  private readonly unsubscribeFunctions: (() => void)[];
  private timer: ReturnType<typeof setTimeout> | undefined;
  private hasRequestFailed = false;
  private isKnownToServer = false;
  private isFinished = false;

  constructor(
    private readonly services: CommandServices,
    private readonly command: Pick<Command, "id" | "type">,
    private readonly onOutcome: (outcome: CommandOutcome) => void,
  ) {
    this.unsubscribeFunctions = [
      services.liveConnection.subscribeToCommands(this.handleCommand),
      services.liveConnection.connection.subscribe(this.handleConnectionChange),
    ];
    this.setTimer(COMMAND_TIMEOUT_SECONDS[command.type] * 1000, () => void this.pollStatus(MAX_POLL_COUNT));
  }

  readonly handleCommand = (command: Command): void => {
    if (command.id !== this.command.id) return;
    this.isKnownToServer = true;
    if (command.status !== "pending") this.finishTracking({ status: command.status, command });
  };

  readonly handleRequestError = (error: unknown): void => {
    this.hasRequestFailed = true;
    if (error instanceof ApiError && !error.isTransient) this.finishTracking({ status: "refused", error });
  };

  /** Recovers a missed event. If this fetch fails, the one at the deadline decides. */
  private refreshStatus(): void {
    this.fetchCommand().then(this.handleCommand, () => undefined);
  }

  private readonly handleConnectionChange = (): void => {
    if (this.services.liveConnection.connection.get().status === "live") this.refreshStatus();
  };

  private async pollStatus(remainingPollCount: number): Promise<void> {
    this.setTimer(STATUS_REPLY_TIMEOUT_MS, () => this.finishTracking({ status: "unconfirmed" }));
    try {
      this.handleCommand(await this.fetchCommand());
    } catch (error) {
      const isNotSent = hasErrorCode(error, "notFound") && this.hasRequestFailed && !this.isKnownToServer;
      this.finishTracking({ status: isNotSent ? "notSent" : "unconfirmed" });
    }
    if (remainingPollCount > 1) this.setTimer(POLL_INTERVAL_MS, () => void this.pollStatus(remainingPollCount - 1));
  }

  private fetchCommand(): Promise<Command> {
    const { id } = this.command;
    return unwrapResponse(this.services.api.GET("/api/v1/commands/{id}", { params: { path: { id } } }));
  }

  private setTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    if (!this.isFinished) this.timer = setTimeout(callback, delayMs);
  }

  private finishTracking(outcome: CommandOutcome): void {
    if (this.isFinished) return;
    this.isFinished = true;
    clearTimeout(this.timer);
    this.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    this.onOutcome(outcome);
  }
}
