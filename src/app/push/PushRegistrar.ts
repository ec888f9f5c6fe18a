import type { PushPermission, PushToken } from "../../protocol/push/PushGateway";
import { storageKeys } from "../../storage/storageKeys";
import { StoredValue } from "../../storage/StoredValue";
import { reportUnexpectedError } from "../errors/reportUnexpectedError";
import { subscribeToForeground } from "../lifecycle/subscribeToForeground";
import type { Connection } from "../live/Connection";
import type { Adapters } from "../services/Adapters";
import { RetryingTask } from "../services/RetryingTask";
import { Store } from "../services/Store";
import type { SessionManager } from "../session/SessionManager";

export type PushRegistration =
  { readonly status: "unregistered" | "unavailable" } | { readonly status: "registered"; readonly token: string };

const UNREGISTERED: PushRegistration = { status: "unregistered" };
const UNAVAILABLE: PushRegistration = { status: "unavailable" };

/** Keeps this phone's push token registered to the signed-in account. */
export class PushRegistrar {
  readonly registration = new Store<PushRegistration>(UNREGISTERED);
  /** Null until the system has answered. */
  readonly permission = new Store<PushPermission | null>(null);

  private readonly storedToken: StoredValue<PushToken>;
  private readonly task = new RetryingTask(
    () => this.synchronizeToken(),
    (error) => this.reportError(error),
  );

  constructor(
    private readonly adapters: Adapters,
    private readonly sessionManager: SessionManager,
    private readonly connection: Store<Connection>,
  ) {
    this.storedToken = new StoredValue(adapters.storage, storageKeys.pushToken);
  }

  start(): () => void {
    const unsubscribeFunctions = [
      this.sessionManager.session.subscribe(() => void this.task.run()),
      this.permission.subscribe(() => void this.task.run()),
      this.adapters.pushGateway.onTokenRotation(() => void this.task.run()),
      // The system cannot issue a token while the phone is offline.
      this.connection.subscribe(() => {
        if (this.connection.get().status === "live") void this.task.run();
      }),
      subscribeToForeground((isForeground) => {
        if (isForeground) void this.updatePermission(this.adapters.pushGateway.getPermission());
      }),
    ];
    void this.updatePermission(this.adapters.pushGateway.getPermission());
    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      this.task.stop();
    };
  }

  requestPermission(): Promise<void> {
    return this.updatePermission(this.adapters.pushGateway.requestPermission());
  }

  private async updatePermission(permission: Promise<PushPermission>): Promise<void> {
    try {
      this.permission.set(await permission);
    } catch (error) {
      this.reportError(error);
    }
  }

  private async synchronizeToken(): Promise<void> {
    const { status } = this.sessionManager.session.get();
    if (status === "signedIn") return this.registerToken();
    this.registration.set(UNREGISTERED);
    // Alarms must keep arriving after a session expires, so only a sign-out stops them.
    if (status === "signedOut") await this.unregisterToken();
  }

  // This does not wait for permission, which the user can grant in the system settings without opening the app.
  private async registerToken(): Promise<void> {
    const { api } = this.sessionManager;
    const pushToken = await this.adapters.pushGateway.getToken();
    if (!pushToken) {
      this.registration.set(UNAVAILABLE);
      // FCM reports a brief outage with the same error code as a missing configuration.
      this.task.scheduleRetry();
      return;
    }
    await this.adapters.pushGateway.register(pushToken);
    const notificationsAllowed = this.permission.get() === "granted";
    await api.POST("/api/v1/me/push-tokens", { body: { ...pushToken, notificationsAllowed } });

    const previousToken = (await this.storedToken.read())?.token;
    if (previousToken && previousToken !== pushToken.token) {
      await api.DELETE("/api/v1/me/push-tokens", { body: { token: previousToken } });
    }
    await this.storedToken.write(pushToken).catch((error: unknown) => this.reportError(error));
    this.registration.set({ status: "registered", token: pushToken.token });
  }

  private async unregisterToken(): Promise<void> {
    const pushToken = await this.storedToken.read();
    if (pushToken) await this.adapters.pushGateway.unregister(pushToken);
    await this.storedToken.remove();
  }

  private reportError(error: unknown): void {
    reportUnexpectedError(this.adapters.crashReporter, error, "push");
  }
}
