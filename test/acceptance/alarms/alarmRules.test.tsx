import { screen } from "@testing-library/react-native";

import { createActiveAlarm, listAlarms, shelveRule } from "../../support/alarmSetup";
import { addOperator, createAccount, createDevice } from "../../support/backend";
import { openRules } from "../../support/openAppScreens";
import { fillFields, pressButtons, selectOption } from "../../support/userActions";

const RULE_ROW_NAME = /^Temperature above 8 °C, .*At once/;

it("lists a rule after it is added", async () => {
  const account = await createAccount();
  await openRules(account, await createDevice(account));

  await pressButtons("Add rule");
  await selectOption("Below");
  await fillFields({ Threshold: "-18,5" });
  await pressButtons("Save");

  expect(await screen.findByRole("switch", { name: "Temperature below −18.5 °C" })).toBeChecked();
});

it("saves the longest hold time and repeat interval", async () => {
  const { account, device } = await createActiveAlarm({ holdSec: 90, repeatMin: 90 });
  await openRules(account, device);

  await pressButtons(/^Temperature above 8 °C, .*For 1 min 30 s/);
  await fillFields({ "Hold time in seconds": "3600", "Repeat in minutes": "1440" });
  await pressButtons("Save");

  expect(await screen.findByText("For 1 h · repeats every day")).toBeOnTheScreen();
});

it("ends the active alarm when its rule is paused", async () => {
  const { account, device } = await createActiveAlarm();
  await openRules(account, device);

  await pressButtons(RULE_ROW_NAME, "Pause rule");
  await selectOption("Pause for 2 h");

  expect(await screen.findByText(/^Paused until/)).toBeOnTheScreen();
  expect(await listAlarms(account)).toMatchObject([{ clearReason: "ruleShelved" }]);
});

it("shows an operator at once that a rule is paused", async () => {
  const { account, device, rule } = await createActiveAlarm();
  await openRules(await addOperator(account, device.id), device);

  await shelveRule(account, rule.id);

  expect(await screen.findByText(/^Paused until/)).toBeOnTheScreen();
});

it("raises the alarm again when a paused rule is resumed", async () => {
  const { account, device, rule } = await createActiveAlarm();
  await shelveRule(account, rule.id);
  await openRules(account, device);

  await pressButtons(/^Resume/);

  expect(await screen.findByRole("button", { name: /^Temperature above 8 °C, in alarm/ })).toBeOnTheScreen();
});

it("returns to the list without a deleted rule", async () => {
  const { account, device } = await createActiveAlarm();
  await openRules(account, device);

  await pressButtons(RULE_ROW_NAME, /Delete rule/, "Delete");

  expect(await screen.findByText("No rules yet")).toBeOnTheScreen();
});
