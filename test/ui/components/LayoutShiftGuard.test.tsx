import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { LayoutShiftGuard } from "../../../src/ui/components/LayoutShiftGuard";
import { StableList } from "../../../src/ui/components/StableList";
import { TextLink } from "../../../src/ui/components/TextLink";
import { TileGrid } from "../../../src/ui/components/TileGrid";
import { ToastHost } from "../../../src/ui/components/ToastHost";

const onPress = jest.fn();
const BUTTON = <TextLink key="heater" label="Heater" onPress={onPress} />;

beforeEach(() => jest.useFakeTimers().clearAllMocks());
afterEach(() => jest.useRealTimers());

/** The event bubbles to the nearest ancestor that observes its layout. */
function moveButton() {
  fireEvent(screen.getByRole("button"), "layout", { nativeEvent: { layout: { x: 0, y: 60, width: 400, height: 60 } } });
}

function pressButtonAfter(delayMs: number) {
  act(() => jest.advanceTimersByTime(delayMs));
  fireEvent.press(screen.getByRole("button"));
}

it.each([
  [0, 0],
  [599, 0],
  [600, 1],
])("%d ms after a movement, a press activates the control %d times", (delayMs, expectedCallCount) => {
  render(<LayoutShiftGuard>{BUTTON}</LayoutShiftGuard>);
  moveButton();

  pressButtonAfter(delayMs);

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});

it("counts the delay from the latest movement", () => {
  render(<LayoutShiftGuard>{BUTTON}</LayoutShiftGuard>);
  moveButton();
  act(() => jest.advanceTimersByTime(400));
  moveButton();

  pressButtonAfter(400);

  expect(onPress).not.toHaveBeenCalled();
});

it("rejects a press on a tile that moved inside its grid", () => {
  render(
    <LayoutShiftGuard>
      <TileGrid maxColumnCount={2} minTileWidth={100}>
        {[BUTTON]}
      </TileGrid>
    </LayoutShiftGuard>,
  );
  moveButton();

  pressButtonAfter(0);

  expect(onPress).not.toHaveBeenCalled();
});

it("rejects a press on a list row that moved", () => {
  const items = [{ key: "heater", type: "row" }];
  render(
    <StableList
      label="Rows"
      items={items}
      renderItem={() => BUTTON}
      header={null}
      footer={null}
      onRefresh={jest.fn()}
    />,
  );
  moveButton();

  pressButtonAfter(0);

  expect(onPress).not.toHaveBeenCalled();
});

it("explains a rejected touch", () => {
  render(
    <>
      <LayoutShiftGuard>{BUTTON}</LayoutShiftGuard>
      <ToastHost />
    </>,
  );
  moveButton();

  fireEvent(screen.getByTestId("layout-shift-guard"), "responderRelease");

  expect(screen.getByText("The screen just moved. Tap again.")).toBeOnTheScreen();
});
