import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

interface Size {
  readonly width: number;
  readonly height: number;
}

/** Returns a view's size, undefined before its first layout, and the handler for its `onLayout`. */
export function useLayoutSize(): [Size | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>();

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A view on a hidden screen reports a width of 0.
    if (layout.width > 0) {
      setSize((previousSize) => (previousSize && isWithinOnePoint(previousSize, layout) ? previousSize : layout));
    }
  }

  return [size, handleLayout];
}

// Rounding to the pixel grid depends on the view's position, so a size that feeds back into layout could oscillate.
function isWithinOnePoint(first: Size, second: Size): boolean {
  return Math.abs(first.width - second.width) < 1 && Math.abs(first.height - second.height) < 1;
}
