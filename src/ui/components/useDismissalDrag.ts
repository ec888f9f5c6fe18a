import { useState } from "react";
import { Animated } from "react-native";
import { Gesture } from "react-native-gesture-handler";

const DRAG_ACTIVATION_DISTANCE = 10;
const MIN_DISMISSAL_DISTANCE = 80;
const MIN_DISMISSAL_POINTS_PER_SECOND = 800;

/** Returns the gesture that drags a sheet down to close it, and the sheet's offset. */
export function useDismissalDrag(onDismiss: () => void) {
  const [translateY] = useState(() => new Animated.Value(0));
  const gesture = Gesture.Pan()
    .withTestId("sheet-drag")
    .runOnJS(true)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => translateY.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isReleased) => {
      if (isReleased && (translationY >= MIN_DISMISSAL_DISTANCE || velocityY >= MIN_DISMISSAL_POINTS_PER_SECOND)) {
        onDismiss();
      } else {
        Animated.spring(translateY, { toValue: 0, overshootClamping: true, useNativeDriver: true }).start();
      }
    });
  return { gesture, translateY };
}
