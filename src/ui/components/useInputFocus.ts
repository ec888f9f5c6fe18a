import { useState } from "react";

/** Returns whether a `TextInput` has the focus, and the props that detect it. */
export function useInputFocus() {
  const [isFocused, setIsFocused] = useState(false);
  return { isFocused, focusProps: { onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false) } };
}
