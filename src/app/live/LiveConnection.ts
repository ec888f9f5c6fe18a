import type { QueryClient } from "@tanstack/react-query";

import type { Command } from "../../protocol/api/types";
import { openLiveChannel } from "../../protocol/live/openLiveChannel";
import { subscribeToForeground } from "../lifecycle/subscribeToForeground";
import { Store } from "../services/Store";
import type { SessionManager } from "../session/SessionManager";
import type { DeviceStateEvent } from "./applyDeviceState";
import { cacheDeviceState, refreshResource } from "./cacheUpdates";

export type Connection =
  /** "connecting" lasts from a launch, resume or sign-in to the first success or failure. */
  { readonly status: "connecting" | "offline" } | { readonly status: "live"; readonly liveSince: number };

const CONNECTING: Connection = { status: "connecting" };
const OFFLINE: Connection = { status: "offline" };

/** Keeps the query cache current while the app is in the foreground and has a session. */
export class LiveConnection {
  readonly connection = new Store<Connection>(CONNECTING);

  private readonly latestDeviceStates = new Map<string, DeviceStateEvent>();
  private readonly commandListeners = new Set<(command: Command) => void>();
  private closeChannel: (() => void) | undefined;
  private channelToken: string | undefined;
  private isForeground = true;

  constructor(
    private readonly apiUrl: string,
    private readonly sessionManager: SessionManager,
    private readonly queryClient: QueryClient,
  ) {}

  start(): () => void {
    const unsubscribeFromSession = this.sessionManager.session.subscribe(() => this.updateChannel());
    const unsubscribeFromForeground = subscribeToForeground((isForeground) => {
      this.isForeground = isForeground;
      this.updateChannel();
    });
    this.updateChannel();
    return () => {
      unsubscribeFromSession();
      unsubscribeFromForeground();
      this.setChannelToken(undefined);
    };
  }

  /** An event can overtake a response, so every device response is merged with this. */
  getLatestDeviceState(deviceId: string): DeviceStateEvent | undefined {
    return this.latestDeviceStates.get(deviceId);
  }

  /** Reports the creation and each status change of every user's commands. */
  subscribeToCommands(listener: (command: Command) => void): () => void {
    this.commandListeners.add(listener);
    return () => this.commandListeners.delete(listener);
  }

  private updateChannel(): void {
    this.setChannelToken(this.isForeground ? this.sessionManager.session.get().credentials?.token : undefined);
  }

  private setChannelToken(token: string | undefined): void {
    if (token === this.channelToken) return;
    this.channelToken = token;
    this.closeChannel?.();
    this.latestDeviceStates.clear();
    this.connection.set(CONNECTING);
    this.closeChannel = token === undefined ? undefined : this.openChannel(token);
  }

  private openChannel(token: string): () => void {
    return openLiveChannel({
      apiUrl: this.apiUrl,
      token,
      eventHandlers: {
        deviceState: (event) => this.handleDeviceState(event),
        command: (command) => this.commandListeners.forEach((listener) => listener(command)),
        invalidate: (event) => refreshResource(this.queryClient, event),
      },
      onLive: () => {
        this.connection.set({ status: "live", liveSince: Date.now() });
        refreshResource(this.queryClient, { resource: "all", deviceId: null });
      },
      onOffline: () => this.connection.set(OFFLINE),
      onUnauthorized: () => this.sessionManager.expireSession(),
    });
  }

  private handleDeviceState(event: DeviceStateEvent): void {
    const latestEvent = this.latestDeviceStates.get(event.deviceId);
    if (latestEvent && latestEvent.status.revision > event.status.revision) return;
    this.latestDeviceStates.set(event.deviceId, event);
    cacheDeviceState(this.queryClient, event);
  }
}
