import { fireEvent, waitFor } from "@testing-library/react-native";

import { createGuest, fetchTestDevice, getChannel } from "../support/backend";
import { lockTestDevice } from "../support/lockTestDevice";
import { openTestDeviceDashboard } from "../support/openAppScreens";

lockTestDevice();

it("shows phone B's guest label on phone A after phone B toggles relay 2", async () => {
  const { name, state } = getChannel(await fetchTestDevice(await createGuest()), "relay", 1);
  const phoneA = await openTestDeviceDashboard();
  const phoneB = await openTestDeviceDashboard();
  const guestLabel = phoneB.services.sessionManager.session.get().credentials?.user.guestLabel;

  fireEvent.press(phoneB.getByRole("switch", { name }));
  await phoneB.findByRole("switch", { name, checked: !state.on, busy: false });

  await waitFor(() => expect(phoneA.getByText(/^Last operated by/)).toHaveTextContent(new RegExp(`${guestLabel} at`)));
});
