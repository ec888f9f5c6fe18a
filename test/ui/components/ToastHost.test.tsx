import { act, render, screen } from "@testing-library/react-native";

import { showToast } from "../../../src/ui/components/showToast";
import { ToastHost } from "../../../src/ui/components/ToastHost";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("shows a toast", () => {
  render(<ToastHost />);

  act(() => showToast({ title: "Lights timed out" }));

  expect(screen.getByText("Lights timed out")).toBeOnTheScreen();
});

it("hides an expired toast from screen readers", () => {
  render(<ToastHost />);
  act(() => showToast({ title: "Lights timed out" }));

  act(() => jest.advanceTimersByTime(3000));

  expect(screen.queryByText("Lights timed out")).toBeNull();
});
