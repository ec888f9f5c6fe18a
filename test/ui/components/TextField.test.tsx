import { render, screen } from "@testing-library/react-native";

import { TextField } from "../../../src/ui/components/TextField";

it("counts an emoji as one character", () => {
  render(<TextField label="Name" value="Fan 🌀" characterLimit={20} onChangeText={jest.fn()} />);

  expect(screen.getByText("5/20")).toBeVisible();
});

it("shows its error as an alert", () => {
  render(<TextField label="Name" value="" error="Enter a name." onChangeText={jest.fn()} />);

  expect(screen.getByRole("alert")).toHaveTextContent("Enter a name.");
});
