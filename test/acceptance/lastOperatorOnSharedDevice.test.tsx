import { fireEvent } from "@testing-library/react-native";

import { createGuest, fetchTestDevice, getChannel } from "../support/backend";
import { openTestDeviceDashboard } from "../support/openDashboard";

it("shows phone B's guest label on phone A after phone B toggles relay 2", async () => {
  const { name } = getChannel(await fetchTestDevice(await createGuest()), "relay", 1);
  const phoneA = await openTestDeviceDashboard();
  const phoneB = await openTestDeviceDashboard();
  const guestLabel = phoneB.services.sessionManager.session.get().credentials?.user.guestLabel;

  fireEvent.press(phoneB.getByRole("switch", { name }));

  expect(await phoneA.findByText(new RegExp(`^Last operated by ${guestLabel} at`))).toBeOnTheScreen();
});
