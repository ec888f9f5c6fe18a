import { useState } from "react";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { MIN_TOUCH_SIZE, RADII } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";
import { Spinner } from "./Spinner";
import { useLayoutSize } from "./useLayoutSize";

const THUMB_SIZE = 28;
const THUMB_MARGIN = (MIN_TOUCH_SIZE - THUMB_SIZE) / 2;
const DRAG_ACTIVATION_DISTANCE = 6;
const ACCESSIBILITY_STEP = 5;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface PercentSliderProps {
  readonly label: string;
  /** An integer from 0 to 100. With null there is no thumb. */
  readonly value: number | null;
  readonly disabled?: boolean;
  /** Shows a spinner in the thumb and ignores input. */
  readonly busy?: boolean;
  /** Gets the thumb's value from the first touch on, and undefined when the touch ends. */
  readonly onPreview: (value: number | undefined) => void;
  /** Called once, on release, and only with a changed value. */
  readonly onCommit: (value: number) => void;
}

/** Only the thumb takes touches, so a tap or a scroll that starts on the track changes nothing. */
export function PercentSlider({
  label,
  value,
  disabled = false,
  busy = false,
  onPreview,
  onCommit,
}: PercentSliderProps) {
  const { colors } = useTheme();
  const [size, handleLayout] = useLayoutSize();
  // The start is stored because `value` can change during a drag.
  const [drag, setDrag] = useState<{ readonly startValue: number; readonly value: number }>();
  const startValue = drag?.startValue ?? value ?? 0;
  const shownValue = drag?.value ?? startValue;
  const travelWidth = size ? size.width - MIN_TOUCH_SIZE : 0;
  const isEnabled = !disabled && !busy && value !== null;

  function getDraggedValue(translationX: number): number {
    return size ? clampPercent(startValue + (translationX / travelWidth) * 100) : startValue;
  }

  function updateDrag(draggedValue: number | undefined): void {
    setDrag(draggedValue === undefined ? undefined : { startValue, value: draggedValue });
    onPreview(draggedValue);
  }

  function commitValue(nextValue: number): void {
    if (isEnabled && nextValue !== value) onCommit(nextValue);
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === "increment") commitValue(clampPercent(startValue + ACCESSIBILITY_STEP));
    if (actionName === "decrement") commitValue(clampPercent(startValue - ACCESSIBILITY_STEP));
  }

  const panGesture = Gesture.Pan()
    .withTestId(label)
    .runOnJS(true)
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .failOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onBegin(() => updateDrag(startValue))
    .onUpdate(({ translationX }) => updateDrag(getDraggedValue(translationX)))
    .onEnd(({ translationX }, isReleased) => {
      if (isReleased) commitValue(getDraggedValue(translationX));
    })
    .onFinalize(() => updateDrag(undefined));

  const fillColor = disabled ? colors.muted : colors.primaryFace;
  return (
    <View
      accessible
      // iOS gives role="slider" no trait, so VoiceOver could not adjust it.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-disabled={!isEnabled}
      aria-busy={busy}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value ?? undefined}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={handleLayout}
      style={styles.slider}
    >
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View style={[styles.track, { width: `${shownValue}%`, backgroundColor: fillColor }]} />
      </View>
      {/* A gesture that unmounts during a drag is never finalized. */}
      {(value !== null || drag) && (
        <GestureDetector gesture={panGesture} touchAction="pan-y">
          <View collapsable={false} style={[styles.touchTarget, { left: (shownValue / 100) * travelWidth }]}>
            <SliderThumb disabled={disabled} busy={busy} pressed={drag !== undefined} />
          </View>
        </GestureDetector>
      )}
    </View>
  );
}

function SliderThumb({ disabled, busy, pressed }: Readonly<Record<"disabled" | "busy" | "pressed", boolean>>) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: disabled ? colors.thumbEdge : colors.thumb, borderColor: colors.thumbEdge };
  return (
    <View style={[styles.thumb, colorStyle, pressed && styles.pressedThumb]}>
      {busy && <Spinner size={18} color={colors.onPrimary} />}
    </View>
  );
}

function clampPercent(value: number): number {
  return Math.min(100, Math.max(0, Math.round(value)));
}

const styles = StyleSheet.create({
  // The margin keeps the thumb's touch target inside the slider's bounds at both ends.
  slider: {
    height: MIN_TOUCH_SIZE,
    justifyContent: "center",
    marginHorizontal: -THUMB_MARGIN,
    paddingHorizontal: THUMB_MARGIN,
  },
  track: { height: 8, borderRadius: RADII.pill },
  touchTarget: {
    position: "absolute",
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE + 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 9,
    borderWidth: 1,
    borderBottomWidth: 3,
  },
  pressedThumb: { transform: [{ scale: 1.2 }] },
});
