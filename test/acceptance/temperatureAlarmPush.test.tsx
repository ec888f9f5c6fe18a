import { screen } from "@testing-library/react-native";

import { createTemperatureRule, listAlarms } from "../support/alarmSetup";
import { setAppState } from "../support/appState";
import { createAccount, createDevice } from "../support/backend";
import { renderApp } from "../support/renderApp";
import { listPushes, updateModule } from "../support/simulator";
import { pressButtons } from "../support/userActions";
import { waitUntil } from "../support/waitUntil";

it("pushes an alarm to the backgrounded app after 60 s above 8 °C, and a tap opens Alarms", async () => {
  const account = await createAccount();
  const device = await createDevice(account, { reportOverrides: { temp: 4 } });
  await createTemperatureRule(account, device, { holdSec: 60 });
  const app = await renderApp({ account });
  const token = await app.waitForPushToken();
  await setAppState("background");

  const earliestHoldEnd = Date.now() + 60_000;
  await updateModule(device.serial, { reportOverrides: { temp: 9 } });
  await waitUntil(async () => (await listAlarms(account)).length > 0, 120_000);
  // A lower bound, which a slow machine cannot break: every poll during the hold found no alarm.
  expect(Date.now()).toBeGreaterThanOrEqual(earliestHoldEnd);
  await pressButtons(/^Notification:/);
  await setAppState("active");

  expect(await listPushes(token)).toMatchObject([{ body: expect.stringMatching(/9 °C.*8 °C/) }]);
  expect(await screen.findByRole("tab", { name: "Alarms, 1", selected: true })).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: /^Acknowledge Temperature above 8 °C/ })).toBeOnTheScreen();
}, 180_000);
