import { fireEvent, screen } from "@testing-library/react-native";

import { createGuest, fetchTestDevice, getChannel } from "../support/backend";
import { lockTestDevice } from "../support/lockTestDevice";
import { openTestDeviceDashboard } from "../support/openAppScreens";

lockTestDevice();

it("lets a fresh install flip relay 1 of the test device within 10 s, as a guest", async () => {
  const { name, state } = getChannel(await fetchTestDevice(await createGuest()), "relay", 0);
  await openTestDeviceDashboard();

  fireEvent.press(screen.getByRole("switch", { name }));

  expect(
    await screen.findByRole("switch", { name, checked: !state.on, busy: false }, { timeout: 10_000 }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Last operated by Guest/)).toBeOnTheScreen();
});
