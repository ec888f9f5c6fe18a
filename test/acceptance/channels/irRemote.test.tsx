import { fireEvent, screen } from "@testing-library/react-native";

import { createAccount, createAlarmRule, createDevice } from "../../support/backend";
import { createIrEntry, sendIrSignalWhenListening } from "../../support/channelSetup";
import { openDashboard } from "../../support/openDashboard";

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

it("adds a remote, learns its Toggle code and switches the appliance on", async () => {
  const account = await createAccount();
  const device = await createDevice(account, { applianceOn: false });
  await openDashboard(account, device);

  await pressButton("Add remote");
  fireEvent.changeText(await screen.findByLabelText("Name"), "Cooler");
  await pressButton("Current sensor: None");
  fireEvent.press(await screen.findByText(/^Current sensor 2/));
  await pressButton("Save");

  await pressButton("Learn Toggle code");
  await sendIrSignalWhenListening(device.serial, "toggle");
  await pressButton("Save as Toggle code");
  await screen.findByText("This remote has its codes");
  await pressButton("Done");

  await pressButton("Turn Cooler on");
  expect(await screen.findByText(/^On · drawing/)).toBeOnTheScreen();
  await screen.findByRole("button", { name: "Turn Cooler on", busy: false });
  expect(screen.queryByRole("alert")).toBeNull();
});

it("deletes a remote that has an alarm rule and unsaved changes", async () => {
  const account = await createAccount();
  const device = await createDevice(account);
  const entry = await createIrEntry(account, device.id, { name: "Cooler" }, ["on"]);
  await createAlarmRule(account, device.id, { channelId: entry.id, condition: "on", holdSec: 0, repeatMin: 0 });
  await openDashboard(account, device);

  await pressButton("Edit Cooler");
  fireEvent.changeText(await screen.findByLabelText("Name"), "Heater");
  await pressButton(/Delete remote/);
  await screen.findByText(/codes and 1 alarm rule are deleted/);
  await pressButton("Delete");

  expect(await screen.findByText("No remotes yet")).toBeOnTheScreen();
});
