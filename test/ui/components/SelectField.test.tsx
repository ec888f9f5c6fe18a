import { fireEvent, render, screen } from "@testing-library/react-native";

import { SelectField } from "../../../src/ui/components/SelectField";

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
