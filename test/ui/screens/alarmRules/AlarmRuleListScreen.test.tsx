import { act, screen } from "@testing-library/react-native";

import { buildAlarm, buildAlarmRule, buildDevice } from "../../../support/factories";
import { pressControl } from "../../../support/fakeTimerActions";
import { renderScreen } from "../../../support/renderScreen";
import { buildErrorResponse } from "../../../support/stubApiRoutes";
import { SAVE_RULE_ROUTE } from "../../../support/stubDeviceApi";

const rules = [buildAlarmRule()];

it("marks only the rule whose alarm is active", async () => {
  const frostRule = buildAlarmRule({ id: "rule-2", condition: "below", threshold: 0 });
  await renderScreen("Rules", { rules: [...rules, frostRule], alarms: [buildAlarm()] });
  expect(screen.getByRole("button", { name: /in alarm/ })).toHaveTextContent(/Room temp above 8 °C/);
});

it("turns a rule off with its switch", async () => {
  const { savedRuleBodies } = await renderScreen("Rules", { rules });
  await pressControl("switch", "Room temp above 8 °C");
  expect(savedRuleBodies).toEqual([{ enabled: false }]);
});

it("keeps the switch on, with the cause beside it, when the change fails", async () => {
  await renderScreen("Rules", {
    rules,
    routes: { [SAVE_RULE_ROUTE]: () => buildErrorResponse(403, "forbidden") },
  });
  await pressControl("switch", "Room temp above 8 °C");
  expect(screen.getByRole("switch")).toBeChecked();
  expect(screen.getByRole("alert")).toHaveTextContent("You don’t have permission to do this.");
});

it.each([
  [19, "19 of 20 rules", false],
  [20, "20 of 20 rules. Delete one to add another.", true],
])("applies the limit to Add rule with %i rules", async (length, expectedText, disabled) => {
  await renderScreen("Rules", {
    rules: Array.from({ length }, (_, index) => buildAlarmRule({ id: `${index}` })),
  });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add rule", disabled })).toBeOnTheScreen();
});

it("lists the built-in alarms when there is no rule", async () => {
  await renderScreen("Rules");
  expect(screen.getAllByText(/^(No rules yet|Device offline|Sensor fault)$/)).toHaveLength(3);
});

it("asks for the notification permission, which a new owner has not yet given", async () => {
  const { services } = await renderScreen("Rules", { routes: { "GET /devices": () => ({ items: [buildDevice()] }) } });
  act(() => services.pushRegistrar.permission.set("undetermined"));
  expect(screen.getByRole("button", { name: "Allow notifications" })).toBeOnTheScreen();
});

it("has no controls on the test device", async () => {
  await renderScreen("Rules", { rules, device: { isShared: true, role: null } });
  expect(screen.getByText("Room temp above 8 °C")).toBeOnTheScreen();
  expect(screen.queryAllByRole(/button|switch/)).toHaveLength(0);
});

it("disables changes while the phone is offline", async () => {
  const { setConnection } = await renderScreen("Rules", { rules });
  setConnection({ status: "offline" });
  expect(screen.getByRole("switch")).toBeDisabled();
  expect(screen.getByRole("button", { name: "Add rule" })).toBeDisabled();
});
