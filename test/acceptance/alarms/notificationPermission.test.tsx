import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { createActiveAlarm } from "../../support/alarmSetup";
import { setAppState } from "../../support/appState";
import { createAccount, createDevice } from "../../support/backend";
import { openAlarms } from "../../support/openAppScreens";
import { renderApp } from "../../support/renderApp";
import { pressButtons } from "../../support/userActions";

const DENIED_MESSAGE = "Notifications are off, so alarms won’t reach this phone.";

it("asks for the permission, with its reason, once the user has a device", async () => {
  const account = await createAccount();
  await renderApp({ account, push: { permission: "undetermined" } });
  await screen.findByText("No devices yet");
  expect(screen.queryByText("Get alarms on this phone")).toBeNull();

  await createDevice(account);

  expect(await screen.findByText("Get alarms on this phone")).toBeOnTheScreen();
});

it("warns on Device List after the system's prompt is declined", async () => {
  const { account } = await createActiveAlarm();
  await renderApp({ account, push: { permission: "undetermined", promptResponse: "denied" } });

  await pressButtons("Allow notifications");

  expect(await screen.findByText(DENIED_MESSAGE)).toBeOnTheScreen();
});

it("keeps alarms visible below the warning", async () => {
  const { account } = await createActiveAlarm();

  await openAlarms({ account, push: { permission: "denied" } });

  await screen.findByText("Temperature above 8 °C");
  expect(screen.getByLabelText("Alarm list")).toHaveTextContent(/Notifications are off.*Temperature above 8 °C/);
});

it("removes the warning after notifications are turned on in the system settings", async () => {
  const app = await openAlarms({ account: await createAccount(), push: { permission: "denied" } });
  const alarmList = within(screen.getByLabelText("Alarm list"));

  fireEvent.press(await alarmList.findByRole("button", { name: "Open notification settings" }));
  await waitFor(async () => expect(await app.pushGateway.getPermission()).toBe("granted"));
  await setAppState("active");

  expect(screen.queryAllByText(DENIED_MESSAGE)).toHaveLength(0);
});
