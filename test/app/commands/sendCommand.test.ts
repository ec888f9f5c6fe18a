import { notificationAsync } from "expo-haptics";

import { sendCommand } from "../../../src/app/commands/sendCommand";
import type { Connection } from "../../../src/app/live/Connection";
import { Store } from "../../../src/app/services/Store";
import { ServerClock } from "../../../src/app/time/ServerClock";
import { createApiClient } from "../../../src/protocol/api/apiClient";
import type { Command } from "../../../src/protocol/api/types";
import { buildCommand } from "../../support/factories";
import {
  buildErrorResponse,
  failRequest,
  STUB_API_URL,
  stubApiRoutes,
  withholdResponse,
} from "../../support/stubApiRoutes";

jest.mock("expo-crypto", () => ({ randomUUID: () => "command-1" }));
jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), notificationAsync: jest.fn() }));

const replyPending = (): unknown => buildCommand();

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
  jest.mocked(notificationAsync).mockClear();
});
afterEach(() => jest.useRealTimers());

function createServices({ onPost = replyPending, onGet = replyPending }) {
  stubApiRoutes({ "POST /devices/device-1/commands": onPost, "GET /commands/command-1": onGet });
  const listeners = new Set<(command: Command) => void>();
  const connection = new Store<Connection>({ status: "live", earlierUpdateTimes: new Set() });
  function subscribeToCommands(listener: (command: Command) => void) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }
  return {
    api: createApiClient({ apiUrl: STUB_API_URL }),
    liveConnection: { connection, subscribeToCommands },
    serverClock: new ServerClock(),
    emitCommand: (overrides: Partial<Command>) => listeners.forEach((listener) => listener(buildCommand(overrides))),
    restoreConnection: () => connection.set({ status: "live", earlierUpdateTimes: new Set() }),
  };
}

function startCommand(handlers: Parameters<typeof createServices>[0] = {}, type: Command["type"] = "set") {
  const services = createServices(handlers);
  let status = "pending";
  void sendCommand(services, "device-1", { type }).then((outcome) => (status = outcome.status));
  async function getStatusAfter(durationMs: number) {
    await jest.advanceTimersByTimeAsync(durationMs);
    return status;
  }
  return { ...services, getStatusAfter };
}

it("ends on a live event that precedes the response", async () => {
  const command = startCommand({ onPost: withholdResponse });
  command.emitCommand({ status: "done" });
  expect(await command.getStatusAfter(0)).toBe("done");
});

it("ignores the events of other commands", async () => {
  const command = startCommand();
  command.emitCommand({ id: "command-2", status: "done" });
  expect(await command.getStatusAfter(0)).toBe("pending");
});

it.each([
  ["done", 1],
  ["failed", 0],
  ["timeout", 0],
] as const)("with status %s gives haptic feedback %d times", async (status, expectedCount) => {
  await startCommand({ onPost: () => buildCommand({ status }) }).getStatusAfter(0);
  expect(notificationAsync).toHaveBeenCalledTimes(expectedCount);
});

it("ends at once when the server refuses the command", async () => {
  const command = startCommand({ onPost: () => buildErrorResponse(409, "deviceOffline") });
  expect(await command.getStatusAfter(0)).toBe("refused");
});

it.each([
  ["set", 10_000],
  ["irLearn", 25_000],
  ["config", 60_000],
] as const)("fetches a %s command after %d ms, although expiresAt is in the phone's past", async (type, timeoutMs) => {
  const command = startCommand({ onGet: () => buildCommand({ status: "timeout" }) }, type);
  expect(await command.getStatusAfter(timeoutMs - 1)).toBe("pending");
  expect(await command.getStatusAfter(1)).toBe("timeout");
});

it.each([
  ["lost", failRequest],
  ["a 502", () => buildErrorResponse(502, "serviceUnavailable")],
])("finds that the command ran although its response was %s", async (_description, onPost) => {
  const command = startCommand({ onPost, onGet: () => buildCommand({ status: "done" }) });
  expect(await command.getStatusAfter(10_000)).toBe("done");
});

it("reports a command that never reached the server as not sent", async () => {
  const command = startCommand({ onPost: failRequest, onGet: () => buildErrorResponse(404, "notFound") });
  expect(await command.getStatusAfter(10_000)).toBe("notSent");
});

it("does not claim that a command was not sent while its request is in flight", async () => {
  const command = startCommand({ onPost: withholdResponse, onGet: () => buildErrorResponse(404, "notFound") });
  expect(await command.getStatusAfter(10_000)).toBe("unconfirmed");
});

it("recovers a missed event on reconnect, before the deadline", async () => {
  const command = startCommand({ onGet: () => buildCommand({ status: "done" }) });
  command.restoreConnection();
  expect(await command.getStatusAfter(0)).toBe("done");
});

it("keeps waiting for a toggle that the server verifies after the deadline", async () => {
  const command = startCommand({}, "irSend");
  await command.getStatusAfter(18_000);
  command.emitCommand({ status: "done" });
  expect(await command.getStatusAfter(0)).toBe("done");
});

it.each([
  ["fails", failRequest, 10_000],
  ["hangs", withholdResponse, 14_000],
  ["stays pending", replyPending, 25_000],
])("ends unconfirmed when the status request %s", async (_description, onGet, durationMs) => {
  expect(await startCommand({ onGet }).getStatusAfter(durationMs)).toBe("unconfirmed");
});
