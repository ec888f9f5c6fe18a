import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { State } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import type { Command } from "../../../../src/protocol/api/types";
import { MIN_TOUCH_SIZE } from "../../../../src/ui/theme/metrics";
import { buildChannel } from "../../../support/factories";
import { advanceTime, pressControl } from "../../../support/fakeTimerActions";
import { renderScreen } from "../../../support/renderScreen";

const FAN = buildChannel({ kind: "dac", name: "Fan", unit: "%", state: { value: 20.01, on: null } });

/** The thumb travels 100 points, so one point is one percent. */
async function renderFan(commandReply?: Partial<Command>) {
  const dashboard = await renderScreen("Dashboard", { device: { channels: [FAN] }, commandReply });
  fireEvent(getSlider(), "layout", { nativeEvent: { layout: { width: 100 + MIN_TOUCH_SIZE, height: 48 } } });
  await advanceTime();
  return dashboard;
}

function getSlider() {
  return screen.getByRole("adjustable", { name: "Fan" });
}

// fireGestureHandler always completes a gesture, so it cannot stop in the middle of a drag.
async function emitGestureEvent(event: { state: State; oldState?: State; translationX: number }) {
  const eventName = event.oldState === undefined ? "onGestureHandlerEvent" : "onGestureHandlerStateChange";
  act(() => DeviceEventEmitter.emit(eventName, { ...event, handlerTag: getByGestureTestId("Fan").handlerTag }));
  await advanceTime();
}

async function dragThumb(translationX: number) {
  await emitGestureEvent({ oldState: State.UNDETERMINED, state: State.BEGAN, translationX: 0 });
  await emitGestureEvent({ oldState: State.BEGAN, state: State.ACTIVE, translationX: 0 });
  await emitGestureEvent({ state: State.ACTIVE, translationX });
  return (state: State = State.END) => emitGestureEvent({ oldState: State.ACTIVE, state, translationX });
}

async function enterLevel(text: string) {
  await pressControl("button", "Set Fan, now 20 %");
  fireEvent.changeText(screen.getByLabelText("Level"), text);
  await pressControl("button", "Set level");
}

it("shows the value during a drag and sends nothing", async () => {
  const { sentCommands } = await renderFan();
  await dragThumb(45);
  expect(screen.getByText("65 %")).toBeOnTheScreen();
  expect(sentCommands).toEqual([]);
});

it.each([
  [45, 65],
  [500, 100],
  [-500, 0],
])("after a drag of %d points sends %d once, on release", async (translationX, expectedValue) => {
  const { sentCommands } = await renderFan();
  const endDrag = await dragThumb(translationX);
  await endDrag();
  expect(sentCommands).toMatchObject([{ type: "setAnalog", value: expectedValue }]);
});

it("sends nothing when the system cancels the drag", async () => {
  const { sentCommands } = await renderFan();
  const endDrag = await dragThumb(45);
  await endDrag(State.CANCELLED);
  expect(sentCommands).toEqual([]);
});

it("sends the dragged value although a report arrives during the drag", async () => {
  const { sentCommands, emitReport } = await renderFan();
  const endDrag = await dragThumb(45);
  await emitReport({ [FAN.id]: { value: 50 } });
  await endDrag();
  expect(sentCommands).toMatchObject([{ value: 65 }]);
});

it("turns tab swiping off for the duration of a drag", async () => {
  const { navigation } = await renderFan();
  const endDrag = await dragThumb(45);
  expect(navigation.getCurrentOptions()).toMatchObject({ swipeEnabled: false });
  await endDrag();
  expect(navigation.getCurrentOptions()).toMatchObject({ swipeEnabled: true });
});

it("steps by 5 for a screen reader", async () => {
  const { sentCommands } = await renderFan();
  fireEvent(getSlider(), "accessibilityAction", { nativeEvent: { actionName: "increment" } });
  await advanceTime();
  expect(sentCommands).toMatchObject([{ value: 25 }]);
});

it("stays at an entered level while its command is pending", async () => {
  await renderFan({ status: "pending" });
  await enterLevel("37");
  expect(screen.getByRole("adjustable", { busy: true })).toHaveAccessibilityValue({ now: 37 });
});

it("returns to the reported level after a failure", async () => {
  await renderFan({ status: "failed", error: "deviceError" });
  await enterLevel("37");
  expect(getSlider()).toHaveAccessibilityValue({ now: 20 });
  expect(screen.getByRole("alert")).toHaveTextContent(/Fan command failed/);
});

it.each([
  ["101", "Enter a number from 0 to 100."],
  ["7,5", "Enter a whole number."],
  ["", "Enter a whole number."],
])("refuses the level %p", async (text, expectedMessage) => {
  const { sentCommands } = await renderFan();
  await enterLevel(text);
  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  expect(sentCommands).toEqual([]);
});
