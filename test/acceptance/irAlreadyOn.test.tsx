import { fireEvent, screen } from "@testing-library/react-native";

import { createAccount, createDevice } from "../support/backend";
import { createIrEntry } from "../support/channelSetup";
import { openDashboard } from "../support/openAppScreens";
import { listModuleCommands } from "../support/simulator";

it("sends no IR signal for On while the linked CT shows that the appliance is on", async () => {
  const account = await createAccount();
  const device = await createDevice(account, { reportOverrides: { ct: [0.5, 0] } });
  await createIrEntry(account, device.id, { name: "Cooler", linkedCtIndex: 0 }, ["toggle"]);
  await openDashboard(account, device);
  await screen.findByText("On · drawing 0.50 A");

  fireEvent.press(screen.getByRole("button", { name: "Turn Cooler on" }));

  await screen.findByText("Cooler is already on");
  expect(await listModuleCommands(device.serial)).toEqual([]);
  fireEvent.press(screen.getByRole("tab", { name: "History" }));
  expect(await screen.findByText(/Already on/)).toBeOnTheScreen();
});
