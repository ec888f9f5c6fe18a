import { fireEvent, render, screen } from "@testing-library/react-native";

import { CodeField } from "../../../src/ui/components/CodeField";
import { NumberField } from "../../../src/ui/components/NumberField";
import { PasswordField } from "../../../src/ui/components/PasswordField";
import { SelectField } from "../../../src/ui/components/SelectField";
import { TextField } from "../../../src/ui/components/TextField";

describe("TextField", () => {
  it("counts an emoji as one character", () => {
    render(<TextField label="Name" value="Fan 🌀" characterLimit={20} onChangeText={jest.fn()} />);

    expect(screen.getByText("5/20")).toBeVisible();
  });

  it("shows its error as an alert", () => {
    render(<TextField label="Name" value="" error="Enter a name." onChangeText={jest.fn()} />);

    expect(screen.getByRole("alert")).toHaveTextContent("Enter a name.");
  });
});

describe("PasswordField", () => {
  it("masks the password until it is revealed", () => {
    render(<PasswordField label="Password" value="secret" onChangeText={jest.fn()} />);
    expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);

    fireEvent.press(screen.getByRole("button", { name: "Show password" }));

    expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
  });
});

describe("NumberField", () => {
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
});

describe("CodeField", () => {
  it.each(["012345", "012 345", "Code: 012-345", "０１２３４５"])("completes with the digits of %p", (pastedText) => {
    const onComplete = jest.fn();
    render(<CodeField label="Code" value="" onChangeText={jest.fn()} onComplete={onComplete} />);

    fireEvent.changeText(screen.getByLabelText("Code"), pastedText);

    expect(onComplete).toHaveBeenCalledWith("012345");
  });

  it("does not complete again on a seventh digit", () => {
    const onComplete = jest.fn();
    render(<CodeField label="Code" value="012345" onChangeText={jest.fn()} onComplete={onComplete} />);

    fireEvent.changeText(screen.getByLabelText("Code"), "0123456");

    expect(onComplete).not.toHaveBeenCalled();
  });
});

describe("SelectField", () => {
  it("reports the option that is chosen in its sheet", () => {
    const onChange = jest.fn();
    const options = [
      { value: "temp", label: "Temperature" },
      { value: "hum", label: "Humidity" },
    ];
    render(<SelectField label="Channel" options={options} value="temp" onChange={onChange} />);

    fireEvent.press(screen.getByRole("button", { name: "Channel: Temperature" }));
    fireEvent.press(screen.getByRole("radio", { name: "Humidity" }));

    expect(onChange).toHaveBeenCalledWith("hum");
  });
});
