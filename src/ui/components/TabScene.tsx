import { useRef, type PropsWithChildren } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";

const MIN_SWIPE_DISTANCE = 10;

/**
 * The `screenLayout` of a tab navigator. The iOS pager does not cancel the press under a swipe, so a swipe that
 * starts on a control would also activate it. Taking over the responder cancels that press.
 */
export function TabScene({ children }: PropsWithChildren) {
  const startRef = useRef({ pageX: 0, pageY: 0 });

  function recordStart({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): false {
    startRef.current = { pageX, pageY };
    return false;
  }

  function isHorizontalSwipe({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    const horizontalDistance = Math.abs(pageX - startRef.current.pageX);
    const verticalDistance = Math.abs(pageY - startRef.current.pageY);
    return horizontalDistance >= MIN_SWIPE_DISTANCE && horizontalDistance > verticalDistance;
  }

  return (
    <View
      onStartShouldSetResponderCapture={recordStart}
      onMoveShouldSetResponderCapture={isHorizontalSwipe}
      style={styles.scene}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
});
