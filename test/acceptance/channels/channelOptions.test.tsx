import { fireEvent, screen } from "@testing-library/react-native";

import { createAccount, createAlarmRule, createDevice, getChannel } from "../../support/backend";
import { openDashboard } from "../../support/openAppScreens";
import { listModuleCommands } from "../../support/simulator";

it("switches a relay only after a confirmation once Ask before switching is on", async () => {
  const account = await createAccount();
  const device = await createDevice(account);
  await openDashboard(account, device);
  fireEvent.press(screen.getByRole("button", { name: "Edit Relay 1" }));
  fireEvent.press(await screen.findByRole("switch", { name: "Ask before switching" }));
  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  fireEvent.press(await screen.findByRole("switch", { name: "Relay 1" }));

  const confirmButton = await screen.findByRole("button", { name: "Turn on" });
  expect(await listModuleCommands(device.serial)).toEqual([]);
  fireEvent.press(confirmButton);
  expect(await screen.findByRole("switch", { name: "Relay 1", checked: true, busy: false })).toBeOnTheScreen();
});

it("rescales an ADC channel that has a rule once the owner confirms", async () => {
  const account = await createAccount();
  const device = await createDevice(account, { reportOverrides: { adc: [819, 0] } });
  const { id: channelId, name } = getChannel(device, "adc");
  await createAlarmRule(account, device.id, { channelId, condition: "above", threshold: 80, holdSec: 0, repeatMin: 0 });
  await openDashboard(account, device);
  fireEvent.press(screen.getByRole("button", { name: `Edit ${name}` }));
  fireEvent.changeText(await screen.findByLabelText("Value at full signal"), "7,5");
  fireEvent.changeText(screen.getByLabelText("Unit"), "bar");

  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  fireEvent.press(await screen.findByRole("button", { name: "Save changes", busy: false }));

  expect(await screen.findByRole("button", { name: `${name}, 1.50 bar` })).toBeOnTheScreen();
});
