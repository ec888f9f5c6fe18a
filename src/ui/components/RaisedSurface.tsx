import AwesomeButton from "@rcaferati/react-native-awesome-button";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from "react-native";

import { RAISED_COLOR_NAMES, type RaisedVariant } from "../theme/colors";
import { MIN_TOUCH_SIZE, RADII, RAISED_EDGE_HEIGHT, SPACING } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";
import { useLayoutSize } from "./useLayoutSize";

// The face changes color in the same frame as its content.
const BUTTON_TIMING = { animationDuration: 0, pressInAnimationDuration: 60 };

// A longer press counts as accidental contact.
const MAX_PRESS_DURATION_MS = 2_000;

export interface RaisedSurfaceProps {
  readonly accessibilityLabel: string;
  readonly accessibilityHint?: string;
  readonly onPress: () => void;
  readonly variant?: RaisedVariant;
  /** Draws a flat dashed outline and ignores presses. */
  readonly disabled?: boolean;
  /** Keeps the colors and ignores presses. */
  readonly busy?: boolean;
  /** Takes the width of the content instead of the width that the parent gives. */
  readonly compact?: boolean;
  readonly role?: "button" | "switch";
  readonly checked?: boolean;
  readonly selected?: boolean;
  readonly minHeight?: number;
  readonly verticalAlign?: "center" | "top";
  readonly style?: StyleProp<ViewStyle>;
  readonly children: (contentColor: string) => ReactNode;
}

/** AwesomeButton needs its size as numbers, so the frame and the content are measured to let text wrap and scale. */
export function RaisedSurface({
  accessibilityLabel,
  accessibilityHint,
  onPress,
  variant = "primary",
  disabled = false,
  busy = false,
  compact = false,
  role = "button",
  checked,
  selected,
  minHeight = MIN_TOUCH_SIZE + RAISED_EDGE_HEIGHT,
  verticalAlign = "center",
  style,
  children,
}: RaisedSurfaceProps) {
  const { colors } = useTheme();
  const maxContentWidth = useWindowDimensions().width - 4 * SPACING.screen;
  const [frameSize, handleFrameLayout] = useLayoutSize();
  const [contentSize, handleContentLayout] = useLayoutSize();
  const { face, edge, content } = RAISED_COLOR_NAMES[variant];
  const requiredHeight = Math.max(minHeight, (contentSize?.height ?? 0) + RAISED_EDGE_HEIGHT);
  const height = frameSize?.height ?? requiredHeight;
  const contentWidth = compact || !frameSize ? maxContentWidth : frameSize.width;

  return (
    <View
      onLayout={handleFrameLayout}
      style={[styles.frame, { minHeight: requiredHeight }, compact && { width: contentSize?.width }, style]}
    >
      {disabled && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.outline,
            { borderColor: colors.controlBorder, backgroundColor: colors.surface },
          ]}
        />
      )}
      <View style={StyleSheet.absoluteFill}>
        <AwesomeButton
          stretch={!frameSize}
          width={frameSize?.width}
          height={height}
          animateSize={false}
          buttonStyle={BUTTON_TIMING}
          raiseLevel={RAISED_EDGE_HEIGHT}
          borderRadius={RADII.control}
          paddingHorizontal={0}
          backgroundColor={disabled ? "transparent" : colors[face]}
          backgroundDarker={disabled ? "transparent" : colors[edge]}
          backgroundActive={colors.pressedFace}
          backgroundShadow="transparent"
          disabled={disabled || busy}
          onPress={() => onPress()}
          // A handled long press suppresses `onPress`.
          onLongPress={() => undefined}
          accessibilityLabel={accessibilityLabel}
          accessibilityHint={accessibilityHint}
          dangerouslySetPressableProps={{
            delayLongPress: MAX_PRESS_DURATION_MS,
            accessibilityRole: role,
            "aria-busy": busy,
            "aria-checked": checked,
            "aria-selected": selected,
          }}
        >
          <View
            style={[
              styles.contentBounds,
              { width: contentWidth },
              verticalAlign === "top" && { height: height - RAISED_EDGE_HEIGHT },
            ]}
          >
            <View onLayout={handleContentLayout} style={compact && styles.compactContent}>
              {children(disabled ? colors.secondaryText : colors[content])}
            </View>
          </View>
        </AwesomeButton>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minWidth: MIN_TOUCH_SIZE },
  outline: { bottom: RAISED_EDGE_HEIGHT, borderWidth: 1, borderStyle: "dashed", borderRadius: RADII.control },
  contentBounds: { position: "absolute" },
  compactContent: { alignSelf: "center" },
});
