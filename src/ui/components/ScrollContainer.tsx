import type { Ref } from "react";
import { ScrollView, StyleSheet, type ScrollViewProps } from "react-native";

import { SPACING } from "../theme/metrics";
import { useContentPadding } from "./useContentPadding";
import { useRefreshControl } from "./useRefreshControl";

export interface ScrollContainerProps extends ScrollViewProps {
  readonly onRefresh?: () => Promise<unknown>;
  readonly ref?: Ref<ScrollView>;
}

export function ScrollContainer({ onRefresh, contentContainerStyle, ...scrollProps }: ScrollContainerProps) {
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      {...scrollProps}
      contentContainerStyle={[styles.content, contentPadding, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gap },
});
