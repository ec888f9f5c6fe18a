import { screen } from "@testing-library/react-native";

import { createTemperatureRule } from "../support/alarmSetup";
import { addOperator, createAccount, createDevice } from "../support/backend";
import { openRules } from "../support/openAppScreens";

it("shows an operator the rules read-only, with no Add button", async () => {
  const owner = await createAccount();
  const device = await createDevice(owner);
  await createTemperatureRule(owner, device, { threshold: 80 });

  await openRules(await addOperator(owner, device.id), device);

  expect(screen.getByText("Temperature above 80 °C")).toBeOnTheScreen();
  expect(screen.getByText("Only the owner can change alarm rules.")).toBeOnTheScreen();
  expect(screen.queryByRole(/button|switch/, { name: /Temperature above 80 °C/ })).toBeNull();
  expect(screen.queryByRole("button", { name: "Add rule" })).toBeNull();
});
