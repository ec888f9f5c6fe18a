import { act, fireEvent, screen } from "@testing-library/react-native";

/** The default is long enough for a raised button's delayed `onPress` and the request that it makes. */
export function advanceTime(durationMs = 200) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role: "button" | "switch" | "radio", name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function typeIntoField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
