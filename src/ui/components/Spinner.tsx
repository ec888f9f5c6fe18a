import { useEffect, useState } from "react";
import { Animated, Easing } from "react-native";

import { useTheme } from "../theme/useTheme";

const MINUTE_MS = 60_000;
const TURNS_PER_MINUTE = 70;

interface SpinnerProps {
  readonly size?: number;
  readonly color?: string;
  /** Without a label the spinner is hidden from screen readers. */
  readonly label?: string;
}

/** Occupies the same box as an `Icon` of the same size. */
export function Spinner({ size = 22, color, label }: SpinnerProps) {
  const { colors } = useTheme();
  const [turnCount] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.loop(
      Animated.timing(turnCount, {
        toValue: TURNS_PER_MINUTE,
        duration: MINUTE_MS,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [turnCount]);

  const margin = Math.round(size / 12);
  const ringStyle = {
    margin,
    width: size - 2 * margin,
    height: size - 2 * margin,
    borderRadius: size / 2,
    borderWidth: Math.max(2, margin),
    borderColor: color ?? colors.accent,
    borderTopColor: "transparent",
    transform: [{ rotate: turnCount.interpolate({ inputRange: [0, 1], outputRange: ["45deg", "405deg"] }) }],
  };
  return <Animated.View accessible role="progressbar" aria-label={label} aria-hidden={!label} style={ringStyle} />;
}
