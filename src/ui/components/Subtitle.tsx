import type { ReactNode } from "react";

import { ThemedText } from "./ThemedText";

interface SubtitleProps {
  readonly children: ReactNode;
  readonly numberOfLines?: number;
}

/** Styles a string as a secondary caption, and renders any other node unchanged. */
export function Subtitle({ children, numberOfLines }: SubtitleProps) {
  if (typeof children !== "string") {
    return children;
  }
  return (
    <ThemedText variant="caption" tone="secondary" numberOfLines={numberOfLines}>
      {children}
    </ThemedText>
  );
}
