import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import type { Tone } from "../theme/colors";
import type { IconName } from "../theme/icons";
import { MIN_TOUCH_SIZE, OPACITIES, RADII } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";
import { Icon } from "./Icon";

interface IconButtonProps {
  readonly icon: IconName;
  /** Read by screen readers. */
  readonly label: string;
  readonly onPress: () => void;
  readonly tone?: Tone;
  readonly size?: number;
  readonly outlined?: boolean;
  readonly selected?: boolean;
  readonly disabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  size = 24,
  outlined,
  selected,
  disabled,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        pressed && { backgroundColor: colors.pressed },
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={size} tone={disabled ? "secondary" : tone} outlined={outlined} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  disabled: { opacity: OPACITIES.disabled },
});
