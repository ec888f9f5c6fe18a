import { createApiClient } from "../../protocol/api/apiClient";
import { hasErrorCode } from "../../protocol/api/ApiError";
import { storageKeys } from "../../storage/storageKeys";
import { StoredValue } from "../../storage/StoredValue";
import { reportUnexpectedError } from "../errors/reportUnexpectedError";
import type { Adapters } from "../services/Adapters";
import { RetryingTask } from "../services/RetryingTask";

/**
 * Keeps the token of each sign-out until the server has revoked it, and with it the phone's push token. Otherwise an
 * account that signed out while offline would go on sending its alarms to this phone.
 */
export class SignOutQueue {
  private readonly tokens = new Set<string>();
  private readonly storedTokens: StoredValue<string[]>;
  private readonly task: RetryingTask;

  constructor(private readonly adapters: Adapters) {
    this.storedTokens = new StoredValue(adapters.storage, storageKeys.pendingSignOuts);
    this.task = new RetryingTask(
      () => this.revokeTokens(),
      (error) => reportUnexpectedError(adapters.crashReporter, error, "storage"),
    );
  }

  start(): () => void {
    void this.task.run();
    return () => this.task.stop();
  }

  /** Rejects if the token cannot be stored. It is then still revoked, unless the app ends first. */
  async addToken(token: string): Promise<void> {
    this.tokens.add(token);
    await this.saveTokens().finally(() => void this.task.run());
  }

  private saveTokens(): Promise<void> {
    return this.tokens.size > 0 ? this.storedTokens.write([...this.tokens]) : this.storedTokens.remove();
  }

  private async revokeTokens(): Promise<void> {
    for (const token of (await this.storedTokens.read()) ?? []) this.tokens.add(token);
    for (const token of this.tokens) {
      await this.revokeToken(token);
      this.tokens.delete(token);
      await this.saveTokens();
    }
  }

  private async revokeToken(token: string): Promise<void> {
    try {
      await createApiClient({ apiUrl: this.adapters.apiUrl, getToken: () => token }).POST("/api/v1/auth/sign-out");
    } catch (error) {
      if (!hasErrorCode(error, "unauthorized")) throw error;
    }
  }
}
