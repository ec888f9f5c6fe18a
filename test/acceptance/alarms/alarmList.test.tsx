import { screen } from "@testing-library/react-native";

import { acknowledgeAlarm, createActiveAlarm, listAlarms, shelveRule } from "../../support/alarmSetup";
import { addOperator } from "../../support/backend";
import { launchFromNotification } from "../../support/launchFromNotification";
import { openAlarms } from "../../support/openAppScreens";
import { fillFields, pressButtons } from "../../support/userActions";

it("shows the note that is added after acknowledging", async () => {
  await openAlarms(await createActiveAlarm());

  await pressButtons(/^Acknowledge /, /^Add note/);
  await fillFields({ "What was done": " Closed the door. " });
  await pressButtons("Save");

  expect(await screen.findByText("Closed the door.")).toBeOnTheScreen();
});

it("shows another member's acknowledgement at once", async () => {
  const { account, device } = await createActiveAlarm();
  const operator = await addOperator(account, device.id);
  await openAlarms({ account });
  await screen.findByText("Now");

  for (const { id } of await listAlarms(operator)) await acknowledgeAlarm(operator, id);

  expect(await screen.findByText(/^Acknowledged by Night shift/)).toBeOnTheScreen();
});

it("names the member whose change to the rule ended an alarm", async () => {
  const { account, rule } = await createActiveAlarm();
  await openAlarms({ account });

  await shelveRule(account, rule.id);

  expect(await screen.findByText(/^Rule paused by Site manager/)).toBeOnTheScreen();
});

it("opens the Trends tab from an alarm", async () => {
  await openAlarms(await createActiveAlarm());

  await pressButtons(/^Temperature above 8 °C/);

  expect(await screen.findByRole("tab", { name: "Trends", selected: true })).toBeOnTheScreen();
});

it("leaves the alarm unacknowledged when a tap launches the app and leads through sign-in", async () => {
  const { account, device } = await createActiveAlarm();
  const [alarm] = await listAlarms(account);
  await launchFromNotification({}, { alarmId: alarm?.id, deviceId: device.id });

  await fillFields({ "E-mail": account.email, Password: account.password });
  await pressButtons("Sign in");

  expect(await screen.findByRole("button", { name: /^Acknowledge / })).toBeOnTheScreen();
  expect(await listAlarms(account)).toMatchObject([{ ackBy: null }]);
});
