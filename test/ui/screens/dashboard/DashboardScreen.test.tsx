import { screen } from "@testing-library/react-native";

import { buildChannel, buildDevice } from "../../../support/factories";
import { advanceTime, pressControl } from "../../../support/fakeTimerActions";
import { renderScreen } from "../../../support/renderScreen";
import { buildErrorResponse, withholdResponse } from "../../../support/stubApiRoutes";

const TEMPERATURE = buildChannel({ id: "temp", kind: "temp", name: "Room temp", unit: "°C", state: { value: -18 } });

it("shows a skeleton until the device has loaded", async () => {
  await renderScreen("Dashboard", { routes: { "GET /devices/device-1": withholdResponse } });
  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

it("loads the device on Retry after an error", async () => {
  const getDevice = jest.fn((): unknown => buildErrorResponse(500, "internalError"));
  await renderScreen("Dashboard", { routes: { "GET /devices/device-1": getDevice } });
  await advanceTime(2000);
  getDevice.mockReturnValue(buildDevice());
  await pressControl("button", "Retry");
  expect(await screen.findByRole("switch", { name: "Relay 1" })).toBeEnabled();
});

it("disables the controls while the device is offline", async () => {
  await renderScreen("Dashboard", { device: { online: false } });
  expect(screen.getByText("This device is offline")).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Relay 1" })).toBeDisabled();
});

it("disables the controls while the shown state predates the connection", async () => {
  const { setConnection } = await renderScreen("Dashboard");
  setConnection({ status: "connecting" });
  expect(screen.getByText("Getting the latest state…")).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Relay 1" })).toBeDisabled();
});

it("leads the owner of a device that has never connected to Wi-Fi Setup", async () => {
  const { navigation } = await renderScreen("Dashboard", { device: { online: false, lastSeen: null } });
  await pressControl("button", "Set up");
  expect(navigation.getCurrentRoute()?.name).toBe("WifiSetup");
});

it("offers an operator no Wi-Fi Setup", async () => {
  await renderScreen("Dashboard", { device: { online: false, lastSeen: null, role: "operator" } });
  expect(screen.queryByRole("button", { name: "Set up" })).toBeNull();
});

it("notes on the test device that another person may override the user", async () => {
  await renderScreen("Dashboard", { device: { isShared: true, role: null }, sessionStatus: "guest" });
  expect(screen.getByText(/another person may override you/)).toBeOnTheScreen();
});

it("offers a guest no star", async () => {
  await renderScreen("Dashboard", { device: { isShared: true, role: null }, sessionStatus: "guest" });
  expect(screen.queryByRole("button", { name: "Favorite Relay 1" })).toBeNull();
});

it("leads from the alarm banner to Alarms", async () => {
  const { navigation } = await renderScreen("Dashboard", { device: { activeAlarmCount: 2 } });
  await pressControl("button", "2 active alarms");
  expect(navigation.getCurrentRoute()).toMatchObject({ name: "Home", params: { screen: "Alarms" } });
});

it.each([
  [{ value: -21.54 }, "Room temp, −21.5 °C"],
  [{ value: null }, "Room temp, No reading"],
  [{ value: 9.2, inAlarm: true }, "Room temp, 9.2 °C, in alarm"],
])("presents the sensor state %j as %p", async (state, expectedName) => {
  const { emitReport } = await renderScreen("Dashboard", { device: { channels: [TEMPERATURE] } });
  await emitReport({ temp: state });
  expect(screen.getByRole("button", { name: expectedName })).toBeOnTheScreen();
});

it("replaces a chart that has only one bar with a note", async () => {
  const bars = [null, { minimum: -19, maximum: -18, exceedsThreshold: false }];
  const routes = { "GET /.*sparklines": () => ({ items: [{ deviceId: "device-1", channelId: "temp", bars }] }) };

  await renderScreen("Dashboard", { device: { channels: [TEMPERATURE] }, routes });

  expect(screen.getByText("No trend yet")).toBeOnTheScreen();
});

it("opens the trend of a tapped sensor", async () => {
  const { navigation } = await renderScreen("Dashboard", { device: { channels: [TEMPERATURE] } });
  await pressControl("button", /^Room temp, /);
  expect(navigation.getCurrentRoute()?.params).toMatchObject({ screen: "Trends", params: { channelId: "temp" } });
});
