import { screen } from "@testing-library/react-native";

import { createAccount, createDevice } from "../../support/backend";
import { renderApp } from "../../support/renderApp";
import { listModuleCommands, type ModuleOptions, updateModule } from "../../support/simulator";
import { fillFields, pressButtons, selectOption } from "../../support/userActions";
import { waitUntil } from "../../support/waitUntil";

const SSID = "Warehouse-2G";
const PASSWORD = "wifi-password";

async function openWifiSetup(moduleOptions: ModuleOptions = {}) {
  const account = await createAccount();
  const { name, serial } = await createDevice(account, moduleOptions);
  const { storage } = await renderApp({ account });
  await pressButtons(new RegExp(name), "Device settings", /^Wi-Fi setup/);
  return { serial, storage };
}

async function sendAccessPoint(ssid = SSID, password = PASSWORD) {
  await fillFields({ "Network name (SSID)": ssid, Password: password });
  await pressButtons("Send to module");
}

it("names the network once the module acknowledges", async () => {
  await openWifiSetup();

  await sendAccessPoint();

  expect(await screen.findByText(`Cold room 2 now connects through ${SSID}.`)).toBeOnTheScreen();
});

it("sets up a mobile modem with no SSID", async () => {
  await openWifiSetup();

  await selectOption("Mobile modem");
  await pressButtons("Send to module");

  expect(await screen.findByText("Cold room 2 now connects through its mobile modem.")).toBeOnTheScreen();
});

it("sends the SSID untrimmed", async () => {
  const { serial } = await openWifiSetup();

  await sendAccessPoint(" Dock ");

  await screen.findByText("The module is set up");
  expect(await listModuleCommands(serial)).toMatchObject([{ ssid: " Dock " }]);
});

it("stores the SSID on the phone, but not the password", async () => {
  const { storage } = await openWifiSetup();
  const setItem = jest.spyOn(storage, "setItem");

  await sendAccessPoint();

  await screen.findByText("The module is set up");
  await waitUntil(() => setItem.mock.calls.join().includes(SSID));
  expect(setItem.mock.calls.join()).not.toContain(PASSWORD);
});

it("says what to check when the module fails to connect", async () => {
  await openWifiSetup({ failCommands: true });

  await sendAccessPoint();

  expect(await screen.findByText(/^The module couldn’t connect\. Check the network name/)).toBeOnTheScreen();
});

it("sends the same settings again after a failure", async () => {
  const { serial } = await openWifiSetup({ failCommands: true });
  await sendAccessPoint();
  await screen.findByText("Setup failed");
  await updateModule(serial, { failCommands: false });

  await pressButtons("Send again");

  expect(await screen.findByText(`Cold room 2 now connects through ${SSID}.`)).toBeOnTheScreen();
});

it("shows Pending until the command times out", async () => {
  await openWifiSetup({ dropAcks: true });

  await sendAccessPoint();

  await screen.findByText("Waiting for the module to confirm");
  expect(
    await screen.findByText(/^No confirmation in 60 seconds/, {}, { timeout: 90_000, interval: 1000 }),
  ).toBeOnTheScreen();
}, 150_000);

it("still shows Pending when the screen is opened again", async () => {
  await openWifiSetup({ dropAcks: true });
  await sendAccessPoint();
  await screen.findByText("Waiting for the module to confirm");

  await pressButtons("Back", /^Wi-Fi setup/);

  expect(await screen.findByText("Sent to the module")).toBeOnTheScreen();
  expect(screen.getByText("Waiting for the module to confirm")).toBeOnTheScreen();
});

it("shows the setup-mode steps and disables Send while the module is offline", async () => {
  await openWifiSetup({ online: false });

  expect(await screen.findByText(/^Put it into setup mode/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send to module" })).toBeDisabled();
});

it("enables Send once the module comes online", async () => {
  const { serial } = await openWifiSetup({ online: false });
  await screen.findByText("The module isn’t online yet");

  await updateModule(serial, { online: true });

  expect(await screen.findByRole("button", { name: "Send to module", disabled: false })).toBeOnTheScreen();
});
