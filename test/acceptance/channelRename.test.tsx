import { fireEvent, screen } from "@testing-library/react-native";

import { createAccount, createDevice, createGuest, fetchTestDevice, getChannel } from "../support/backend";
import { lockTestDevice } from "../support/lockTestDevice";
import { openDashboard, openTestDeviceDashboard } from "../support/openAppScreens";

lockTestDevice();

async function renameToHeater(name: string) {
  fireEvent.press(screen.getByRole("button", { name: `Edit ${name}` }));
  fireEvent.changeText(await screen.findByLabelText("Name"), "Heater");
  fireEvent.changeText(screen.getByLabelText("Text when on"), "Heating");
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  return screen.findByRole("switch", { name: "Heater" });
}

async function switchRelay(name: string, checked: boolean) {
  fireEvent.press(screen.getByRole("switch", { name }));
  await screen.findByRole("switch", { name, checked, busy: false });
}

async function expectNewTextsAfterRename(name: string) {
  await switchRelay(name, true);

  expect(await renameToHeater(name)).toHaveTextContent(/Heating/);

  fireEvent.press(screen.getByRole("tab", { name: "History" }));
  expect((await screen.findAllByText("Heater: Heating"))[0]).toBeOnTheScreen();
}

it("shows the new name and on-text of relay 1 on the dashboard and in History", async () => {
  const account = await createAccount();
  await openDashboard(account, await createDevice(account));

  await expectNewTextsAfterRename("Relay 1");
});

it("shows them on the test device too", async () => {
  const { name, state } = getChannel(await fetchTestDevice(await createGuest()), "relay");
  await openTestDeviceDashboard();
  if (state.on) await switchRelay(name, false);

  await expectNewTextsAfterRename(name);
});

it("keeps a name for the test device from other phones", async () => {
  const otherGuest = await createGuest();
  const { name } = getChannel(await fetchTestDevice(otherGuest), "relay");
  await openTestDeviceDashboard();

  await renameToHeater(name);

  expect(getChannel(await fetchTestDevice(otherGuest), "relay").name).toBe(name);
});
