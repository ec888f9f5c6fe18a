import { useEffect, useRef, useState } from "react";
import { Animated, Pressable, StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, OPACITIES, RADII } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";
import { Spinner } from "./Spinner";

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;
const SLIDE_DURATION_MS = 140;

interface ToggleSwitchProps {
  /** Read by screen readers. */
  readonly label: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
  readonly disabled?: boolean;
  readonly busy?: boolean;
}

export function ToggleSwitch({ label, value, onChange, disabled, busy }: ToggleSwitchProps) {
  const { colors } = useTheme();
  const translateX = useAnimatedOffset(value ? THUMB_TRAVEL : 0);
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.target, pressed && styles.pressed, disabled && styles.disabled]}
    >
      <View style={[styles.track, { backgroundColor: value ? colors.primaryFace : colors.muted }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.thumb, transform: [{ translateX }] }]}>
          {busy && <Spinner size={18} color={colors.onPrimary} />}
        </Animated.View>
      </View>
    </Pressable>
  );
}

function useAnimatedOffset(targetOffset: number): Animated.Value {
  const [offset] = useState(() => new Animated.Value(targetOffset));
  const previousTargetOffset = useRef(targetOffset);
  useEffect(() => {
    if (previousTargetOffset.current !== targetOffset) {
      previousTargetOffset.current = targetOffset;
      Animated.timing(offset, { toValue: targetOffset, duration: SLIDE_DURATION_MS, useNativeDriver: true }).start();
    }
  }, [offset, targetOffset]);
  return offset;
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  track: { width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING, padding: TRACK_PADDING, borderRadius: RADII.pill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  pressed: { opacity: OPACITIES.pressed },
  disabled: { opacity: OPACITIES.disabled },
});
