import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "../theme/metrics";

/** The padding of a screen's scrolling content, which ends above the home indicator. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();
  return { paddingHorizontal: SPACING.screen, paddingTop: SPACING.card, paddingBottom: insets.bottom + SPACING.large };
}
