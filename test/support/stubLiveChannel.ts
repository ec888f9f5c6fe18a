import { EventEmitter } from "node:events";

import type { LiveEvents } from "../../src/protocol/api/types";
import { registerCleanup } from "./cleanup";
import { advanceTime } from "./fakeTimerActions";

export const HEARTBEAT_INTERVAL_MS = 5_000;

/** Its server clock follows the fake timers, and ignores `jest.setSystemTime`, which changes the phone's clock. */
class FakeSocket extends EventEmitter {
  isReachable = true;
  private readonly clockOrigin = Date.now() - performance.now();
  private heartbeatTimer: ReturnType<typeof setTimeout> | undefined;

  connect() {
    this.scheduleHeartbeat(0);
    return this;
  }

  disconnect() {
    clearTimeout(this.heartbeatTimer);
    return this;
  }

  override off() {
    return this.removeAllListeners();
  }

  private scheduleHeartbeat(delayMs: number) {
    clearTimeout(this.heartbeatTimer);
    this.heartbeatTimer = setTimeout(() => {
      const serverTime = new Date(this.clockOrigin + performance.now()).toISOString();
      if (this.isReachable) this.emit("heartbeat", { serverTime });
      this.scheduleHeartbeat(HEARTBEAT_INTERVAL_MS);
    }, delayMs);
  }
}

/** Replaces the Socket.IO client for one test that has fake timers. */
export function stubLiveChannel() {
  const socket = new FakeSocket();
  const ioSpy = jest.spyOn(jest.requireActual("socket.io-client"), "io").mockImplementation(() => socket.connect());
  registerCleanup(() => ioSpy.mockRestore());

  function emitSocketEvent(name: string, payload: unknown) {
    setTimeout(() => socket.emit(name, payload));
    return advanceTime();
  }

  return {
    emitEvent: <Name extends keyof LiveEvents>(name: Name, payload: LiveEvents[Name]) => emitSocketEvent(name, payload),
    disconnect() {
      socket.isReachable = false;
      return emitSocketEvent("disconnect", "transport close");
    },
    reconnect() {
      socket.isReachable = true;
      socket.connect();
      return advanceTime();
    },
  };
}
