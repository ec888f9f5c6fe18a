import type { Query, QueryClient } from "@tanstack/react-query";

import { isTransientError } from "../../protocol/api/ApiError";
import type { Command, LiveEvents } from "../../protocol/api/types";
import { openLiveChannel } from "../../protocol/live/openLiveChannel";
import { subscribeToForeground } from "../lifecycle/subscribeToForeground";
import { queryKeys } from "../query/queryKeys";
import { refreshQueries } from "../query/refreshQueries";
import { Store } from "../services/Store";
import type { SessionManager } from "../session/SessionManager";
import type { ServerClock } from "../time/ServerClock";
import type { Connection } from "./Connection";
import { DeviceStateCache } from "./DeviceStateCache";
import { getResourceKeys } from "./getResourceKeys";

const CONNECTING: Connection = { status: "connecting" };
const OFFLINE: Connection = { status: "offline" };

/** Keeps the query cache current while the app is in the foreground and has a session. */
export class LiveConnection {
  readonly connection = new Store<Connection>(CONNECTING);
  readonly deviceStates: DeviceStateCache;

  private readonly commandListeners = new Set<(command: Command) => void>();
  private closeChannel: (() => void) | undefined;
  private channelToken: string | undefined;
  private isForeground = true;

  constructor(
    private readonly apiUrl: string,
    private readonly sessionManager: SessionManager,
    private readonly queryClient: QueryClient,
    private readonly serverClock: ServerClock,
  ) {
    this.deviceStates = new DeviceStateCache(queryClient, this.connection);
  }

  start(): () => void {
    // Android can unmount the app in the background and keep its process. The resume event then precedes the restart.
    this.isForeground = true;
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
    this.deviceStates.clear();
    this.connection.set(CONNECTING);
    this.closeChannel = token === undefined ? undefined : this.openChannel(token);
  }

  private openChannel(token: string): () => void {
    return openLiveChannel({
      apiUrl: this.apiUrl,
      token,
      eventHandlers: {
        heartbeat: (event) => this.handleHeartbeat(event),
        deviceState: (event) => this.deviceStates.addEvent(event),
        command: (command) => this.commandListeners.forEach((listener) => listener(command)),
        invalidate: (event) => this.handleInvalidation(event),
      },
      onLive: () => this.resynchronizeCache(),
      onOffline: () => this.connection.set(OFFLINE),
      onUnauthorized: () => this.sessionManager.expireSession(),
    });
  }

  private handleHeartbeat({ serverTime }: LiveEvents["heartbeat"]): void {
    this.serverClock.addSample(serverTime);
    void this.queryClient.refetchQueries({ type: "active", fetchStatus: "idle", predicate: hasFailedRefetch });
  }

  private handleInvalidation({ resource, deviceId }: LiveEvents["invalidate"]): void {
    if (resource === "all") this.resynchronizeCache();
    else void refreshQueries(this.queryClient, ...getResourceKeys(resource, deviceId ?? ""));
  }

  /** Events may have been missed, so no earlier result or request counts as fresh. */
  private resynchronizeCache(): void {
    const cancellation = this.queryClient.cancelQueries();
    this.deviceStates.clear();
    const queries = this.queryClient.getQueryCache().getAll();
    const earlierUpdateTimes = new Set(queries.map(({ state }) => state.dataUpdatedAt));
    this.connection.set({ status: "live", earlierUpdateTimes });
    void cancellation.then(() => refreshQueries(this.queryClient, queryKeys.all));
  }
}

function hasFailedRefetch({ state }: Query): boolean {
  return state.data !== undefined && isTransientError(state.error);
}
