import { fireEvent, screen } from "@testing-library/react-native";

import { createAccount, createDevice } from "../support/backend";
import { openDashboard } from "../support/openAppScreens";

it("reverts a relay after 10 s with no ack, shows a toast and records the timeout", async () => {
  const account = await createAccount();
  await openDashboard(account, await createDevice(account, { dropAcks: true }));

  fireEvent.press(screen.getByRole("switch", { name: "Relay 1" }));

  await screen.findByText("Switching…");
  await screen.findByText("Relay 1 timed out");
  expect(await screen.findByRole("switch", { name: "Relay 1", busy: false })).not.toBeChecked();
  fireEvent.press(screen.getByRole("tab", { name: "History" }));
  expect(await screen.findByText(/Timed out/)).toBeOnTheScreen();
});
