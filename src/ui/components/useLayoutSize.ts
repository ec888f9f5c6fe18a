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
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return [size, handleLayout];
}
