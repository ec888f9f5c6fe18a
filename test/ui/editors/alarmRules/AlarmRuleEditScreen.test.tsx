import { fireEvent, screen, within } from "@testing-library/react-native";

import { buildAlarmRule } from "../../../support/factories";
import { advanceTime, pressControl, typeIntoField } from "../../../support/fakeTimerActions";
import { renderScreen, type ScreenOptions } from "../../../support/renderScreen";
import { delayResponse } from "../../../support/stubApiRoutes";
import { SAVE_RULE_ROUTE } from "../../../support/stubDeviceApi";

const SAVED_RULE = { ruleId: "rule-1" };

async function openEditor(params: object = {}, options: ScreenOptions = {}) {
  const app = await renderScreen("Rules", { rules: [buildAlarmRule()], ...options });
  await app.openScreen("AlarmRuleEdit", params);
  return app;
}

it("saves a negative threshold that was typed with a comma and the sign button", async () => {
  const { savedRuleBodies } = await openEditor();
  typeIntoField("Threshold", "18,5");
  await pressControl("button", "Change sign of Threshold");
  await pressControl("button", "Save");
  expect(savedRuleBodies).toEqual([
    { channelId: "temp", condition: "above", threshold: -18.5, deadband: 0, holdSec: 60, repeatMin: 15 },
  ]);
});

it("shows an inline error for an invalid threshold, and sends nothing", async () => {
  const { savedRuleBodies } = await openEditor();
  typeIntoField("Threshold", "1,2,3");
  await pressControl("button", "Save");
  expect(screen.getByRole("alert")).toHaveTextContent("Enter a number.");
  expect(savedRuleBodies).toEqual([]);
});

it("says that the rule is not saved while a field is invalid", async () => {
  await openEditor();

  await pressControl("button", "Save");

  expect(screen.getByText("Check the marked fields.")).toBeOnTheScreen();
});

it("offers the state texts of a selected input as conditions", async () => {
  const { savedRuleBodies } = await openEditor(SAVED_RULE);
  await pressControl("button", /^Channel:/);
  await pressControl("radio", "Door");
  await pressControl("radio", "Closed");
  await pressControl("button", "Save");
  expect(savedRuleBodies).toMatchObject([{ channelId: "door", condition: "off", threshold: null }]);
});

it("starts a new rule on the requested channel", async () => {
  await openEditor({ channelId: "door" });
  expect(screen.getByText(/^Alarm when Door stays Open for 1 min\./)).toBeOnTheScreen();
});

it("keeps the Other field open while its text equals a preset", async () => {
  const { savedRuleBodies } = await openEditor(SAVED_RULE);
  fireEvent.press(within(screen.getByLabelText("Hold time")).getByRole("radio", { name: "Other" }));
  for (const text of ["6", "60", "600"]) typeIntoField("Hold time in seconds", text);
  await pressControl("button", "Save");
  expect(savedRuleBodies).toMatchObject([{ holdSec: 600 }]);
});

it("shows a saved interval that has no preset under Other", async () => {
  await openEditor(SAVED_RULE, { rules: [buildAlarmRule({ repeatMin: 1440 })] });
  expect(screen.getByLabelText("Repeat in minutes")).toHaveDisplayValue("1440");
});

it("explains the deadband as the value at which the alarm clears", async () => {
  await openEditor(SAVED_RULE);
  await pressControl("button", /^Advanced/);
  typeIntoField("Margin to clear", "0,5");
  expect(screen.getByText("Clears at 7.5 °C")).toBeOnTheScreen();
});

it("shows a 422 under its field", async () => {
  const body = { code: "validationFailed", message: "", fieldErrors: { channelId: { code: "invalid", message: "" } } };
  await openEditor(SAVED_RULE, {
    routes: { [SAVE_RULE_ROUTE]: () => new Response(JSON.stringify(body), { status: 422 }) },
  });
  await pressControl("button", "Save");
  expect(screen.getByRole("alert")).toHaveTextContent("This channel was deleted. Choose another.");
});

it("asks before discarding changes", async () => {
  await openEditor(SAVED_RULE);
  await pressControl("radio", "Below");
  await pressControl("button", "Back");
  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

it("deletes nothing before the confirmation", async () => {
  const deleteRule = jest.fn();
  await openEditor(SAVED_RULE, { routes: { "DELETE /alarm-rules/.+": deleteRule } });
  await pressControl("button", /Delete rule/);
  expect(screen.getByText(/Nobody will get the alarm “Room temp above 8 °C” again/)).toBeOnTheScreen();
  expect(deleteRule).not.toHaveBeenCalled();
});

it("closes after a deletion, despite unsaved changes", async () => {
  // act() defers rendering, so an immediate response would arrive before the pending state is rendered.
  const deleteRule = () => delayResponse(300, {});
  const { navigation } = await openEditor(SAVED_RULE, { routes: { "DELETE /alarm-rules/rule-1": deleteRule } });
  typeIntoField("Threshold", "9");
  await pressControl("button", /Delete rule/);
  await pressControl("button", "Delete");
  await advanceTime(300);
  expect(navigation.getCurrentRoute()?.name).toBe("Rules");
});

it("says so if the rule no longer exists", async () => {
  await openEditor(SAVED_RULE, { rules: [] });
  expect(screen.getByText("This rule was deleted")).toBeOnTheScreen();
});

it("gives an operator no form", async () => {
  await openEditor(SAVED_RULE, { device: { role: "operator" } });
  expect(screen.getByText("Rules are read-only")).toBeOnTheScreen();
});
