import { useWindowDimensions } from "react-native";

/** `minWidth` applies at the default text size, and grows with the text. */
export function useIsNarrowerThan(minWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < minWidth * fontScale;
}
