import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { CollapsibleSection } from "../../../src/ui/components/CollapsibleSection";

const CONTENT = <Text>Deadband</Text>;

it("starts collapsed", () => {
  render(<CollapsibleSection>{CONTENT}</CollapsibleSection>);

  expect(screen.queryByText("Deadband")).toBeNull();
});

it("expands when a field inside it gets an error", () => {
  render(<CollapsibleSection>{CONTENT}</CollapsibleSection>);

  screen.rerender(<CollapsibleSection hasError>{CONTENT}</CollapsibleSection>);

  expect(screen.getByText("Deadband")).toBeVisible();
});
