import { fireEvent, screen } from "@testing-library/react-native";

import { ACKNOWLEDGED, buildAlarm, CLEARED, DOOR } from "../../../support/factories";
import { advanceTime, pressControl } from "../../../support/fakeTimerActions";
import { renderScreen } from "../../../support/renderScreen";
import { buildErrorResponse, delayResponse } from "../../../support/stubApiRoutes";

async function scrollToRow(rowIndex: number) {
  fireEvent.scroll(screen.getByLabelText("Alarm list"), { nativeEvent: { contentOffset: { x: 0, y: rowIndex * 60 } } });
  await advanceTime();
}

it("shows the live value beside the peak", async () => {
  const { emitReport } = await renderScreen("Alarms", { alarms: [buildAlarm()] });
  await emitReport({ temp: { value: 8.7 } });
  expect(screen.getByLabelText("Alarm list")).toHaveTextContent(/Now8.7 °CPeak9.6 °C/);
});

it("labels the peak of a below alarm as Lowest", async () => {
  await renderScreen("Alarms", { alarms: [buildAlarm({ condition: "below", threshold: 4, peakValue: 2.7 })] });

  expect(screen.getByLabelText("Alarm list")).toHaveTextContent(/Lowest2.7 °C/);
});

it("does not present the value of an offline device as current", async () => {
  await renderScreen("Alarms", { alarms: [buildAlarm()], device: { online: false } });
  expect(screen.getByText("Last known")).toBeOnTheScreen();
});

it.each([
  [{ kind: "deviceOffline", channel: null }, "Device offline"],
  [{ kind: "sensorFault" }, "Room temp has no reading"],
] as const)("offers to acknowledge the built-in alarm %j", async (fields, expectedTitle) => {
  await renderScreen("Alarms", { alarms: [buildAlarm({ ...fields, condition: null, threshold: null })] });
  expect(screen.getByRole("button", { name: `Acknowledge ${expectedTitle}, Cold room 2` })).toBeEnabled();
});

it.each([
  ["an active", {}],
  ["a cleared", CLEARED],
])("acknowledges %s alarm with one tap", async (_description, fields) => {
  const alarm = buildAlarm(fields);
  const routes = { "POST /alarms/alarm-1/acknowledge": () => Object.assign(alarm, ACKNOWLEDGED) };
  await renderScreen("Alarms", { alarms: [alarm], routes });
  await pressControl("button", /^Acknowledge /);
  expect(screen.getByText("Acknowledged by Night shift at 14:25")).toBeOnTheScreen();
});

it("gives the cause of a failed acknowledgement", async () => {
  const routes = { "POST /alarms/.+": () => buildErrorResponse(403, "forbidden") };
  await renderScreen("Alarms", { alarms: [buildAlarm()], routes });
  await pressControl("button", /^Acknowledge /);
  expect(screen.getByText("You don’t have permission to do this.")).toBeOnTheScreen();
});

it("disables Acknowledge while the phone is offline", async () => {
  const { setConnection } = await renderScreen("Alarms", { alarms: [buildAlarm()] });
  setConnection({ status: "offline" });
  expect(screen.getByRole("button", { name: /^Acknowledge / })).toBeDisabled();
});

it.each(["connecting", "offline"] as const)("stops saying that no alarm is active while %s", async (status) => {
  const { setConnection } = await renderScreen("Alarms", { alarms: [buildAlarm(CLEARED)] });
  expect(screen.getByText("No active alarms")).toBeOnTheScreen();
  setConnection({ status });
  expect(screen.queryByText("No active alarms")).toBeNull();
});

it("opens the trend at the start of the alarm", async () => {
  const alarm = buildAlarm(CLEARED);
  const { navigation } = await renderScreen("Alarms", { alarms: [alarm] });
  await pressControl("button", /^Room temp above 8 °C/);
  const params = { channelId: "temp", at: alarm.startedAt };
  expect(navigation.getCurrentRoute()?.params).toEqual({ deviceId: "device-1", screen: "Trends", params });
});

it("opens History for a past alarm whose channel has no trend", async () => {
  const alarms = [buildAlarm({ ...CLEARED, channel: DOOR, condition: "on", threshold: null })];
  const { navigation } = await renderScreen("Alarms", { alarms });
  await pressControl("button", /^Door is Open/);
  expect(navigation.getCurrentRoute()?.params).toMatchObject({ screen: "History" });
});

it.each([
  ["active", {}],
  ["past", CLEARED],
])("loads the %s alarms after the first 50 at the end of the list", async (_status, fields) => {
  const alarms = Array.from({ length: 55 }, (_, index) =>
    buildAlarm({ ...fields, ...ACKNOWLEDGED, id: `alarm-${index}`, note: `Note ${index}` }),
  );
  await renderScreen("Alarms", { alarms });
  for (const rowIndex of [20, 38, 42]) await scrollToRow(rowIndex);
  expect(screen.getByText("Note 54")).toBeOnTheScreen();
});

it("shows active alarms even if the past ones fail to load", async () => {
  const listAlarms = ({ url }: Request) =>
    url.includes("past") ? buildErrorResponse(403, "forbidden") : { items: [buildAlarm()], nextCursor: null };
  await renderScreen("Alarms", { routes: { "GET /alarms": listAlarms } });
  expect(screen.getByText("Room temp above 8 °C")).toBeOnTheScreen();
  expect(screen.getByText("Couldn’t load past alarms")).toBeOnTheScreen();
});

it("loads alarms while live events arrive faster than responses", async () => {
  const listAlarms = ({ url }: Request) => delayResponse(600, { items: url.includes("active") ? [buildAlarm()] : [] });
  const { liveChannel } = await renderScreen("Alarms", { routes: { "GET /alarms": listAlarms } });

  for (let eventCount = 0; eventCount < 10; eventCount += 1) {
    await liveChannel.emitEvent("invalidate", { resource: "alarms", deviceId: "device-1" });
  }

  expect(screen.getByText("Room temp above 8 °C")).toBeOnTheScreen();
});
