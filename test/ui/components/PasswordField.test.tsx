import { fireEvent, render, screen } from "@testing-library/react-native";

import { PasswordField } from "../../../src/ui/components/PasswordField";

it("masks the password", () => {
  render(<PasswordField label="Password" value="secret" onChangeText={jest.fn()} />);

  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);
});

it("reveals the password on request", () => {
  render(<PasswordField label="Password" value="secret" onChangeText={jest.fn()} />);

  fireEvent.press(screen.getByRole("button", { name: "Show password" }));

  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});
