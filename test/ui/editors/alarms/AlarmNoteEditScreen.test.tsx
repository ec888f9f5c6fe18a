import { screen } from "@testing-library/react-native";

import { ACKNOWLEDGED, buildAlarm } from "../../../support/factories";
import { pressControl, typeIntoField } from "../../../support/fakeTimerActions";
import { renderScreen } from "../../../support/renderScreen";

async function typeNote(text: string) {
  await renderScreen("Alarms", { alarms: [buildAlarm(ACKNOWLEDGED)] });
  await pressControl("button", /^Add note/);
  typeIntoField("What was done", text);
}

it("refuses a note of 501 characters", async () => {
  await typeNote("a".repeat(501));
  await pressControl("button", "Save");
  expect(screen.getByRole("alert")).toHaveTextContent("Use at most 500 characters.");
});

it("keeps the text when the save fails", async () => {
  await typeNote("Closed the door");
  await pressControl("button", "Save");
  expect(screen.getByText("Not saved")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Closed the door")).toBeOnTheScreen();
});

it("asks before discarding a typed note", async () => {
  await typeNote("Closed the door");
  await pressControl("button", "Back");
  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});
