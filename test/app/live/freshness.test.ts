import { screen } from "@testing-library/react-native";

import { setAppState } from "../../support/appState";
import { buildChannel, buildDevice, buildDeviceStatus, buildHistoryEntry } from "../../support/factories";
import { advanceTime } from "../../support/fakeTimerActions";
import { renderScreen } from "../../support/renderScreen";
import { delayResponse, failRequest, withholdResponse } from "../../support/stubApiRoutes";
import { HEARTBEAT_INTERVAL_MS } from "../../support/stubLiveChannel";

const HOUR_MS = 3_600_000;

async function renderDashboard() {
  const getDevice = jest.fn((): unknown => buildDevice());
  return { ...(await renderScreen("Dashboard", { routes: { "GET /devices/device-1": getDevice } })), getDevice };
}

async function suspendApp(durationMs: number) {
  await setAppState("background");
  await advanceTime(durationMs);
  await setAppState("active");
  await advanceTime();
}

function getRelay() {
  return screen.getByRole("switch", { name: "Relay 1" });
}

describe("a resume after an hour, with a response that takes 3 s", () => {
  async function resumeDashboard() {
    const app = await renderDashboard();
    const channels = [buildChannel({ state: { value: 1, on: true } })];
    app.getDevice.mockImplementation(() => delayResponse(3000, buildDevice({ channels })));
    await suspendApp(HOUR_MS);
    return app;
  }

  it("disables the controls until the response", async () => {
    await resumeDashboard();
    expect(getRelay()).toBeDisabled();
  });

  it("keeps them disabled after a live event, which holds no channel settings", async () => {
    const { emitReport } = await resumeDashboard();
    await emitReport({});
    expect(getRelay()).toBeDisabled();
  });

  it("enables them with the state of the response", async () => {
    await resumeDashboard();
    await advanceTime(3000);
    expect(screen.getByRole("switch", { name: "Relay 1", disabled: false })).toBeChecked();
  });

  it("then applies live events again", async () => {
    const { emitReport } = await resumeDashboard();
    await advanceTime(3000);
    await emitReport({ "channel-1": { value: 0, on: false } });
    expect(getRelay()).not.toBeChecked();
  });
});

describe("a phone clock that is set back", () => {
  it("does not make cached state fresh", async () => {
    const { getDevice } = await renderDashboard();
    getDevice.mockImplementation(withholdResponse);

    jest.setSystemTime(Date.now() - HOUR_MS);
    await suspendApp(1000);

    expect(getRelay()).toBeDisabled();
  });

  it("does not make live state stale", async () => {
    const { emitReport } = await renderDashboard();

    jest.setSystemTime(Date.now() - HOUR_MS);
    await emitReport({});

    expect(getRelay()).toBeEnabled();
  });
});

it("does not call a cached device online because another device reported", async () => {
  const listDevices = jest.fn((): unknown => ({ items: [buildDevice(), buildDevice({ id: "pump", name: "Pump" })] }));
  const { liveChannel } = await renderScreen("Devices", { routes: { "GET /devices": listDevices } });
  listDevices.mockImplementation(withholdResponse);
  await suspendApp(1000);

  await liveChannel.emitEvent("deviceState", { deviceId: "pump", status: buildDeviceStatus(), channelStates: [] });
  await advanceTime(1000);

  expect(screen.getByRole("button", { name: /^Cold room 2,/ })).toHaveAccessibleName(/Last seen/);
});

it("repeats a failed refetch while the connection is live", async () => {
  const { getDevice } = await renderDashboard();
  getDevice.mockImplementation(failRequest);
  await suspendApp(1000);
  await advanceTime(2000);
  getDevice.mockReturnValue(buildDevice());

  await advanceTime(HEARTBEAT_INTERVAL_MS);

  expect(getRelay()).toBeEnabled();
});

it("does not wait for a request that predates a reconnect", async () => {
  const { getDevice, liveChannel } = await renderDashboard();
  getDevice.mockImplementationOnce(withholdResponse);
  await liveChannel.emitEvent("invalidate", { resource: "device", deviceId: "device-1" });
  await liveChannel.disconnect();

  await liveChannel.reconnect();

  expect(getRelay()).toBeEnabled();
});

describe("live events that arrive faster than responses", () => {
  const RESPONSE_DELAY_MS = 600;

  async function emitEventBurst(
    { liveChannel }: Awaited<ReturnType<typeof renderScreen>>,
    resource: "device" | "history",
  ) {
    for (let eventCount = 0; eventCount < 10; eventCount += 1) {
      await liveChannel.emitEvent("invalidate", { resource, deviceId: "device-1" });
    }
  }

  it("let a device load", async () => {
    const routes = { "GET /devices/device-1": () => delayResponse(RESPONSE_DELAY_MS, buildDevice()) };
    await emitEventBurst(await renderScreen("Dashboard", { routes }), "device");
    expect(getRelay()).toBeEnabled();
  });

  it("let History refetch", async () => {
    const listEntries = jest.fn((): unknown => ({ items: [], nextCursor: null }));
    const routes = { "GET /devices/.+/history": listEntries };
    const app = await renderScreen("Device", { params: { screen: "History" }, routes });
    const page = { items: [buildHistoryEntry()], nextCursor: null };
    listEntries.mockImplementation(() => delayResponse(RESPONSE_DELAY_MS, page));

    await emitEventBurst(app, "history");

    expect(screen.getByText("Device added")).toBeOnTheScreen();
  });
});
