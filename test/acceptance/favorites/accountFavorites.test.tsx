import { fireEvent, screen } from "@testing-library/react-native";

import { createAccount, createDevice, getChannel } from "../../support/backend";
import { starChannel } from "../../support/channelSetup";
import { openDashboard } from "../../support/openAppScreens";
import { renderApp } from "../../support/renderApp";

it("shows a channel that was starred in its editor on the account's other phone", async () => {
  const account = await createAccount();
  const device = await createDevice(account, { reportOverrides: { temp: 4 } });
  const { name } = getChannel(device, "temp");
  const otherPhone = await renderApp({ account });
  fireEvent.press(await otherPhone.findByRole("tab", { name: "Favorites" }));
  await otherPhone.findByText("No favorites yet");
  await openDashboard(account, device);

  fireEvent.press(screen.getByRole("button", { name: `Edit ${name}` }));
  fireEvent.press(await screen.findByRole("button", { name: `Favorite ${name}` }));

  expect(await otherPhone.findByRole("button", { name })).toHaveTextContent(/4\.0 °C/);
});

it("switches a starred relay from the Favorites tab of a new install", async () => {
  const account = await createAccount();
  await starChannel(account, getChannel(await createDevice(account), "relay").id);
  await renderApp({ account });
  fireEvent.press(await screen.findByRole("tab", { name: "Favorites" }));

  fireEvent.press(await screen.findByRole("switch", { name: "Relay 1", disabled: false }));

  expect(await screen.findByRole("switch", { name: "Relay 1", checked: true, busy: false })).toBeOnTheScreen();
});
