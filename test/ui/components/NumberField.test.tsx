import { fireEvent, render, screen } from "@testing-library/react-native";

import { NumberField } from "../../../src/ui/components/NumberField";

it.each([
  ["18,5", "-18,5"],
  ["-18", "18"],
  ["−18", "18"],
  [" +4", "-4"],
  ["", "-"],
])("changes the sign of %p to give %p", (text, expectedText) => {
  const onChangeText = jest.fn();
  render(<NumberField label="Threshold" value={text} onChangeText={onChangeText} />);

  fireEvent.press(screen.getByRole("button", { name: "Change sign of Threshold" }));

  expect(onChangeText).toHaveBeenCalledWith(expectedText);
});
