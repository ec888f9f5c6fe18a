import { type ApiClient, createApiClient, unwrapResponse } from "../../protocol/api/apiClient";
import { hasErrorCode } from "../../protocol/api/ApiError";
import type { Credentials, Schemas } from "../../protocol/api/types";
import { storageKeys } from "../../storage/storageKeys";
import { StoredValue } from "../../storage/StoredValue";
import type { OfflineCache } from "../query/OfflineCache";
import type { Adapters } from "../services/Adapters";
import { Store } from "../services/Store";
import type { Session } from "./Session";
import { SignOutQueue } from "./SignOutQueue";

export class SessionManager {
  readonly session = new Store<Session>({ status: "restoring" });
  /** Sends the token of the current session. */
  readonly api: ApiClient;

  private readonly accountCredentials: StoredValue<Credentials>;
  private readonly guestCredentials: StoredValue<Credentials>;
  private readonly signOutQueue: SignOutQueue;
  private isDeletingAccount = false;

  constructor(
    private readonly adapters: Adapters,
    private readonly offlineCache: OfflineCache,
  ) {
    this.accountCredentials = new StoredValue(adapters.storage, storageKeys.accountCredentials);
    this.guestCredentials = new StoredValue(adapters.storage, storageKeys.guestCredentials);
    this.signOutQueue = new SignOutQueue(adapters);
    this.api = createApiClient({
      apiUrl: adapters.apiUrl,
      getToken: () => this.session.get().credentials?.token,
      onUnauthorized: () => this.expireSession(),
    });
  }

  start(): () => void {
    this.restoreSession().catch((error: unknown) => {
      this.reportStorageError(error);
      this.session.set({ status: "anonymous" });
    });
    const stopSignOutQueue = this.signOutQueue.start();
    return () => {
      stopSignOutQueue();
      this.offlineCache.stop();
    };
  }

  /** Takes the response of a sign-up, a sign-in or a code verification. */
  async signIn(credentials: Credentials): Promise<void> {
    await this.offlineCache.clear();
    // With full storage the session lasts until the app ends, and its alarm pushes continue after that.
    await this.accountCredentials.write(credentials).catch(this.reportStorageError);
    await this.openSession("signedIn", credentials);
  }

  /** Reuses this install's guest identity, so that its label stays the same. */
  async startGuestSession(): Promise<void> {
    if (this.session.get().credentials) return;
    const credentials =
      (await this.guestCredentials.read()) ?? (await unwrapResponse(this.api.POST("/api/v1/auth/guest")));
    await this.guestCredentials.write(credentials).catch(this.reportStorageError);
    // A sign-in can finish while the guest request is in flight.
    if (!this.session.get().credentials) await this.openSession("guest", credentials);
  }

  /** Works offline: the server learns of it later. */
  async signOut(): Promise<void> {
    const { status, credentials } = this.session.get();
    await Promise.all([
      this.closeSession({ status: "signedOut" }),
      this.accountCredentials.remove(),
      status === "signedIn" && this.signOutQueue.addToken(credentials.token),
    ]).catch(this.reportStorageError);
  }

  /** Ends in a sign-out. The live channel can see the revoked token before the response arrives. */
  async deleteAccount(body: Schemas["DeleteAccountRequest"]): Promise<void> {
    this.isDeletingAccount = true;
    try {
      await this.api.DELETE("/api/v1/me", { body }).finally(() => (this.isDeletingAccount = false));
    } catch (error) {
      if (hasErrorCode(error, "unauthorized")) this.expireSession();
      throw error;
    }
    await this.signOut();
  }

  /** Ends the session after the server has refused its token. */
  expireSession(): void {
    if (this.isDeletingAccount) return;
    const { status, credentials } = this.session.get();
    if (status === "guest") {
      this.guestCredentials.remove().catch(this.reportStorageError);
      void this.closeSession({ status: "anonymous" });
    } else if (status === "signedIn") {
      this.accountCredentials.remove().catch(this.reportStorageError);
      void this.closeSession({ status: "expired", email: credentials.user.email ?? undefined });
    }
  }

  private async restoreSession(): Promise<void> {
    const credentials = await this.accountCredentials.read();
    if (credentials) await this.openSession("signedIn", credentials);
    else this.session.set({ status: "anonymous" });
  }

  private async openSession(status: "guest" | "signedIn", credentials: Credentials): Promise<void> {
    await this.offlineCache.start(credentials.user.id);
    this.session.set({ status, credentials });
  }

  private closeSession(nextSession: Session): Promise<void> {
    this.session.set(nextSession);
    return this.offlineCache.clear();
  }

  private readonly reportStorageError = (error: unknown): void => {
    this.adapters.crashReporter.recordError(error, "storage");
  };
}
