import { createContext, useCallback, useEffect, useRef, useState, type Ref } from "react";
import { StyleSheet, View, type LayoutChangeEvent, type ViewProps } from "react-native";

import { SPACING } from "../theme/metrics";
import { showToast } from "./showToast";

// The time that a person needs to notice a movement and to stop a tap that is under way.
const BLOCK_DURATION_MS = 600;

/** The `onLayout` handler for a descendant that can move while the guard keeps its position and size. */
export const LayoutShiftContext = createContext<(() => void) | undefined>(undefined);

interface LayoutShiftGuardProps extends Pick<ViewProps, "children" | "onLayout" | "style"> {
  readonly ref?: Ref<View>;
}

/**
 * Rejects a touch that starts just after the guard appeared, moved or changed size, because that touch was aimed at
 * whatever was there before. A touch that started earlier stays with its original target.
 */
export function LayoutShiftGuard({ ref, onLayout, style, children }: LayoutShiftGuardProps) {
  const [isBlocking, setIsBlocking] = useState(false);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  const blockTouches = useCallback(() => {
    setIsBlocking(true);
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => {
      timerRef.current = undefined;
      setIsBlocking(false);
    }, BLOCK_DURATION_MS);
  }, []);

  function handleLayout(event: LayoutChangeEvent): void {
    blockTouches();
    onLayout?.(event);
  }

  return (
    <View
      ref={ref}
      testID="layout-shift-guard"
      collapsable={false}
      onLayout={handleLayout}
      // The capture covers the time until the next render. Only `pointerEvents` stops native gestures, too.
      onStartShouldSetResponderCapture={() => timerRef.current !== undefined}
      onResponderRelease={showRejectionToast}
      style={[styles.guard, isBlocking && styles.blocking, style]}
    >
      <LayoutShiftContext value={blockTouches}>{children}</LayoutShiftContext>
    </View>
  );
}

function showRejectionToast(): void {
  showToast({ title: "The screen just moved. Tap again." });
}

const styles = StyleSheet.create({
  guard: { gap: SPACING.gap },
  blocking: { pointerEvents: "box-only" },
});
