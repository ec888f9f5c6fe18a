import { act, render, screen, userEvent } from "@testing-library/react-native";

import { RaisedButton } from "../../../src/ui/components/RaisedButton";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function pressButton(name, durationMs = 150) {
  await userEvent.longPress(screen.getByRole("button", { name }), { duration: durationMs });
  // AwesomeButton calls onPress a few frames after the release.
  await act(() => jest.advanceTimersByTimeAsync(500));
}

it("calls onPress once for one press", async () => {
  const onPress = jest.fn();
  render(<RaisedButton label="Save" onPress={onPress} />);

  await pressButton("Save");

  expect(onPress).toHaveBeenCalledTimes(1);
});

it("ignores a press that lasts more than 2 s", async () => {
  const onPress = jest.fn();
  render(<RaisedButton label="Save" onPress={onPress} />);

  await pressButton("Save", 2_500);

  expect(onPress).not.toHaveBeenCalled();
});

it.each(["disabled", "busy"])("ignores a press while %s", async (state) => {
  const onPress = jest.fn();
  render(<RaisedButton label="Save" onPress={onPress} {...{ [state]: true }} />);

  await pressButton("Save");

  expect(onPress).not.toHaveBeenCalled();
});

it("exposes its role and states to screen readers", () => {
  render(<RaisedButton label="Heater" role="switch" checked busy onPress={jest.fn()} />);

  expect(screen.getByRole("switch", { name: "Heater", checked: true })).toBeBusy();
});
