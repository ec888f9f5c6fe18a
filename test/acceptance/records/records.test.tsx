import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { setAppState } from "../../support/appState";
import { addOperator, createAccount, createDevice, getChannel } from "../../support/backend";
import { updateChannel } from "../../support/channelSetup";
import { openDashboard } from "../../support/openAppScreens";
import { renderApp } from "../../support/renderApp";
import { pressButtons } from "../../support/userActions";
import { waitUntil } from "../../support/waitUntil";

async function openFreezerTab(name: string) {
  const account = await createAccount();
  const device = await createDevice(account, { reportOverrides: { temp: -18.25 } });
  const app = await openDashboard(account, device);
  fireEvent.press(screen.getByRole("tab", { name }));
  return { account, app, device };
}

it("shows another member's change in History as it happens", async () => {
  const { account, device } = await openFreezerTab("History");
  await screen.findByText("Device added");

  await updateChannel(await addOperator(account, device.id), getChannel(device, "relay", 1).id, { name: "Defrost" });

  expect(await screen.findByText("Relay 2 renamed to Defrost")).toBeOnTheScreen();
});

it("charts the temperature that the device reported", async () => {
  await openFreezerTab("Trends");

  expect(await screen.findByRole("adjustable", { name: /Chart of Temperature.*low −18.25 °C/ })).toBeOnTheScreen();
});

it("exports the readings to a file that the opened link downloads", async () => {
  await openFreezerTab("Trends");

  await pressButtons("Export records", "Create CSV file", "Open file");

  const response = await fetch(await waitUntil(() => jest.mocked(Linking.openURL).mock.lastCall?.[0]));
  expect(await response.text()).toMatch(/\+0[12]:00",-18.25,-18.25,-18.25,/);
});

it("shows the first page of History after a cold launch while offline", async () => {
  const { app, device } = await openFreezerTab("History");
  await screen.findByText("Device added");
  await setAppState("background");
  app.unmount();

  await renderApp({ storage: app.storage, isOffline: true });
  await pressButtons(new RegExp(device.name));
  fireEvent.press(await screen.findByRole("tab", { name: "History" }));

  expect(await screen.findByText("Device added")).toBeOnTheScreen();
});
