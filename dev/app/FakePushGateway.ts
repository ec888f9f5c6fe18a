import { Store } from "../../src/app/services/Store";
import { parsePushData } from "../../src/protocol/push/parsePushData";
import type { PushGateway, PushMessage, PushPermission, PushToken } from "../../src/protocol/push/PushGateway";
import type { KeyValueStorage } from "../../src/storage/KeyValueStorage";
import { StoredValue } from "../../src/storage/StoredValue";
import { FAKE_PUSH_SETTINGS_KEY, type FakePushSettings } from "./fakePushSettings";

export interface FakeNotification {
  readonly title: string;
  readonly body: string;
  readonly data: Readonly<Record<string, unknown>>;
}

/** Plays the operating system: it keeps a permission and a token, and displays one notification at a time. */
export class FakePushGateway implements PushGateway {
  readonly registeredToken = new Store<string | null>(null);
  readonly displayedNotification = new Store<FakeNotification | null>(null);

  private readonly settings: StoredValue<FakePushSettings>;
  private readonly messageHandlers = new Set<(message: PushMessage) => void>();
  private readonly rotationHandlers = new Set<() => void>();
  private launchMessage: PushMessage | null = null;

  constructor(storage: KeyValueStorage) {
    this.settings = new StoredValue(storage, FAKE_PUSH_SETTINGS_KEY);
  }

  async getPermission(): Promise<PushPermission> {
    return (await this.settings.read())?.permission ?? "undetermined";
  }

  async requestPermission(): Promise<PushPermission> {
    if ((await this.getPermission()) === "undetermined") {
      await this.updateSettings({ permission: (await this.settings.read())?.promptResponse ?? "granted" });
    }
    return this.getPermission();
  }

  /** Plays a user who turns notifications on there. The app sees the change when it resumes. */
  openSystemSettings(): Promise<void> {
    return this.updateSettings({ permission: "granted" });
  }

  async getToken(): Promise<PushToken | null> {
    const settings = await this.settings.read();
    if (settings?.isUnavailable) return null;
    return { token: settings?.token ?? (await this.replaceToken()), platform: "android" };
  }

  async register({ token }: PushToken): Promise<void> {
    this.registeredToken.set(token);
  }

  async unregister({ token }: PushToken): Promise<void> {
    if (this.registeredToken.get() === token) this.registeredToken.set(null);
    this.dismissNotification();
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    this.messageHandlers.add(handler);
    if (this.launchMessage) handler(this.launchMessage);
    this.launchMessage = null;
    return () => this.messageHandlers.delete(handler);
  }

  onTokenRotation(handler: () => void): () => void {
    this.rotationHandlers.add(handler);
    return () => this.rotationHandlers.delete(handler);
  }

  async updateSettings(changes: FakePushSettings): Promise<void> {
    await this.settings.write({ ...(await this.settings.read()), ...changes });
  }

  async rotateToken(): Promise<void> {
    await this.replaceToken();
    this.rotationHandlers.forEach((handler) => handler());
  }

  /** Delivers a scripted or captured push. Without permission it is dropped, as on a phone. */
  async deliverNotification(notification: FakeNotification): Promise<void> {
    if ((await this.getPermission()) !== "granted") return;
    this.displayedNotification.set(notification);
    this.emitMessage({ event: "received", data: parsePushData(notification.data) });
  }

  /** A tap with no subscriber is kept for the first one, like the tap that launches an app. */
  tapNotification(): void {
    const notification = this.displayedNotification.get();
    if (!notification) throw new Error("tapNotification requires a displayed notification");
    this.dismissNotification();
    const message: PushMessage = { event: "tapped", data: parsePushData(notification.data) };
    if (this.messageHandlers.size === 0) this.launchMessage = message;
    this.emitMessage(message);
  }

  dismissNotification(): void {
    this.displayedNotification.set(null);
  }

  private emitMessage(message: PushMessage): void {
    this.messageHandlers.forEach((handler) => handler(message));
  }

  private async replaceToken(): Promise<string> {
    const token = `fake-${Math.random().toString(36).slice(2)}`;
    await this.updateSettings({ token });
    return token;
  }
}
