import { render, screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";

import { ToggleSwitch } from "../../../src/ui/components/ToggleSwitch";

function ControlledSwitch(switchProps) {
  const [value, setValue] = useState(false);
  return <ToggleSwitch label="Enabled" value={value} onChange={setValue} {...switchProps} />;
}

it("turns on when pressed", async () => {
  render(<ControlledSwitch />);

  await userEvent.press(screen.getByRole("switch"));

  expect(screen.getByRole("switch")).toBeChecked();
});

it.each(["disabled", "busy"])("keeps its value while %s", async (state) => {
  render(<ControlledSwitch {...{ [state]: true }} />);

  await userEvent.press(screen.getByRole("switch"));

  expect(screen.getByRole("switch")).not.toBeChecked();
});
