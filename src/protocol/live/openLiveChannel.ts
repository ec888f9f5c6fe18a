import { io, type Socket } from "socket.io-client";

import type { LiveEvents } from "../api/types";

// The server sends a heartbeat every 5 s.
const HEARTBEAT_TIMEOUT_MS = 9_500;
const MAX_RECONNECTION_DELAY_MS = 5_000;

type LiveEventHandlers = { [Name in keyof LiveEvents]: (payload: LiveEvents[Name]) => void };

interface LiveChannelOptions {
  readonly apiUrl: string;
  readonly token: string;
  readonly eventHandlers: LiveEventHandlers;
  /** From this call on, no event is missed until `onOffline`. */
  readonly onLive: () => void;
  readonly onOffline: () => void;
  readonly onUnauthorized: () => void;
}

/** Connects, and reconnects after any failure. Returns the function that closes the channel. */
export function openLiveChannel(options: LiveChannelOptions): () => void {
  const socket: Socket<LiveEventHandlers> = io(options.apiUrl, {
    auth: { token: options.token },
    transports: ["websocket"],
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  let isLive = false;
  let watchdogTimer: ReturnType<typeof setTimeout> | undefined;

  function reportOffline(): void {
    isLive = false;
    options.onOffline();
  }

  // The watchdog finds a link that died without closing, and retries where Socket.IO gives up: after a refusal.
  function restartWatchdog(): void {
    clearTimeout(watchdogTimer);
    watchdogTimer = setTimeout(() => {
      reportOffline();
      socket.disconnect().connect();
      restartWatchdog();
    }, HEARTBEAT_TIMEOUT_MS);
  }

  socket.on("heartbeat", (event) => {
    restartWatchdog();
    options.eventHandlers.heartbeat(event);
    if (isLive) return;
    isLive = true;
    options.onLive();
  });
  socket.on("disconnect", (reason) => {
    reportOffline();
    // The server disconnects a revoked token, and gives that reason only to the next attempt.
    if (reason === "io server disconnect") socket.connect();
  });
  socket.on("connect_error", ({ message }) => {
    if (message === "unauthorized") options.onUnauthorized();
    else reportOffline();
  });
  socket.on("deviceState", options.eventHandlers.deviceState);
  socket.on("command", options.eventHandlers.command);
  socket.on("invalidate", options.eventHandlers.invalidate);
  restartWatchdog();

  return () => {
    clearTimeout(watchdogTimer);
    socket.off().disconnect();
  };
}
