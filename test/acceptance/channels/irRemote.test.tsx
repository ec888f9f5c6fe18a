import { fireEvent, screen } from "@testing-library/react-native";

import { createAccount, createAlarmRule, createDevice } from "../../support/backend";
import { createIrEntry, sendIrSignalWhenListening } from "../../support/channelSetup";
import { openDashboard } from "../../support/openAppScreens";
import { pressButtons } from "../../support/userActions";

it("adds a remote, learns its Toggle code and switches the appliance on", async () => {
  const account = await createAccount();
  const device = await createDevice(account, { applianceOn: false });
  await openDashboard(account, device);

  await pressButtons("Add remote");
  fireEvent.changeText(await screen.findByLabelText("Name"), "Cooler");
  await pressButtons("Current sensor: None");
  fireEvent.press(await screen.findByText(/^Current sensor 2/));
  await pressButtons("Save");

  await pressButtons("Learn Toggle code");
  await sendIrSignalWhenListening(device.serial, "toggle");
  await pressButtons("Save as Toggle code");
  await screen.findByText("This remote has its codes");
  await pressButtons("Done");

  await pressButtons("Turn Cooler on");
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

  await pressButtons("Edit Cooler");
  fireEvent.changeText(await screen.findByLabelText("Name"), "Heater");
  await pressButtons(/Delete remote/);
  await screen.findByText(/codes and 1 alarm rule are deleted/);
  await pressButtons("Delete");

  expect(await screen.findByText("No remotes yet")).toBeOnTheScreen();
});
