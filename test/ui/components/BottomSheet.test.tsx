import { act, render, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { BottomSheet } from "../../../src/ui/components/BottomSheet";
import { showToast } from "../../../src/ui/components/showToast";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function Sheets({ titles, onClose = jest.fn() }) {
  return titles.map((title) => <BottomSheet key={title} visible title={title} onClose={onClose} />);
}

it.each([
  ["closes after a long drag", { state: State.END, translationY: 120, velocityY: 0 }, 1],
  ["closes after a fast drag", { state: State.END, translationY: 30, velocityY: 1200 }, 1],
  ["stays open after a short drag", { state: State.END, translationY: 30, velocityY: 0 }, 0],
  ["stays open after a canceled drag", { state: State.CANCELLED, translationY: 120, velocityY: 0 }, 0],
])("%s", (_name, lastEvent, expectedCallCount) => {
  const onClose = jest.fn();
  render(<Sheets titles={["Channel"]} onClose={onClose} />);

  fireGestureHandler(getByGestureTestId("sheet-drag"), [{ state: State.BEGAN }, { state: State.ACTIVE }, lastEvent]);

  expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});

it("shows a toast while it is open", () => {
  render(<Sheets titles={["Channel"]} />);

  act(() => showToast({ title: "Lights timed out" }));

  expect(screen.getByText("Lights timed out")).toBeOnTheScreen();
});

it("stays hidden while another modal is open", () => {
  render(<Sheets titles={["Channel", "Dates"]} />);

  expect(screen.getByRole("heading")).toHaveTextContent("Channel");
});

it("opens once the earlier modal has closed", () => {
  render(<Sheets titles={["Channel", "Dates"]} />);

  screen.rerender(<Sheets titles={["Dates"]} />);
  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByRole("heading")).toHaveTextContent("Dates");
});
