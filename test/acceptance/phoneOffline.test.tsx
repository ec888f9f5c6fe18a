import { screen } from "@testing-library/react-native";

import { createAccount, createDevice } from "../support/backend";
import { createIrEntry } from "../support/channelSetup";
import { openDashboard } from "../support/openAppScreens";

it("shows cached values with their time, and disables every control, in airplane mode", async () => {
  const account = await createAccount();
  const device = await createDevice(account, { reportOverrides: { temp: 4 } });
  await createIrEntry(account, device.id, { name: "Cooler" }, ["on", "off"]);
  const app = await openDashboard(account, device);

  app.network.disconnect();

  expect(await screen.findByText(/^Last updated \d\d:\d\d\. Controls are off/)).toBeOnTheScreen();
  expect(screen.getByText("4.0 °C")).toBeOnTheScreen();
  expect(screen.getAllByRole("switch", { disabled: true })).toHaveLength(3);
  expect(screen.getAllByRole("adjustable", { disabled: true })).toHaveLength(2);
  expect(screen.getAllByRole("button", { name: /^Turn Cooler/, disabled: true })).toHaveLength(2);
});
