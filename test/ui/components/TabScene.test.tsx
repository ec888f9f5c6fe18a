import { render, screen } from "@testing-library/react-native";

import { TabScene } from "../../../src/ui/components/TabScene";

// Jest has no responder system, so the test calls the handlers as that system does.
it.each([
  ["a swipe to the left", -30, 5, true],
  ["a swipe to the right", 10, 0, true],
  ["an imprecise tap", 6, 3, false],
  ["a diagonal scroll", 20, 40, false],
])("takes the touch from the pressed control only for a swipe: %s", (_name, offsetX, offsetY, expected) => {
  render(<TabScene />);
  const { onStartShouldSetResponderCapture, onMoveShouldSetResponderCapture } = screen.root.props;
  onStartShouldSetResponderCapture({ nativeEvent: { pageX: 100, pageY: 200 } });

  const isCaptured = onMoveShouldSetResponderCapture({ nativeEvent: { pageX: 100 + offsetX, pageY: 200 + offsetY } });

  expect(isCaptured).toBe(expected);
});
