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
  private readonly tokens: StoredValue<string[]>;
  private readonly task: RetryingTask;

  constructor(private readonly adapters: Adapters) {
    this.tokens = new StoredValue(adapters.storage, storageKeys.pendingSignOuts);
    this.task = new RetryingTask(
      () => this.revokeTokens(),
      (error) => reportUnexpectedError(adapters.crashReporter, error, "storage"),
    );
  }

  start(): () => void {
    void this.task.run();
    return () => this.task.stop();
  }

  async addToken(token: string): Promise<void> {
    await this.tokens.write([...(await this.readTokens()), token]);
    void this.task.run();
  }

  private async readTokens(): Promise<string[]> {
    return (await this.tokens.read()) ?? [];
  }

  private async revokeTokens(): Promise<void> {
    for (const token of await this.readTokens()) {
      await this.revokeToken(token);
      await this.tokens.write((await this.readTokens()).filter((pendingToken) => pendingToken !== token));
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
