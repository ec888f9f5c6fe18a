import { Pressable, StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from "react-native";

import type { IconName } from "../theme/icons";
import { MIN_TOUCH_SIZE, OPACITIES, RADII, SPACING } from "../theme/metrics";
import type { TextVariant } from "../theme/typography";
import { useTheme } from "../theme/useTheme";
import { Icon } from "./Icon";
import { ThemedText } from "./ThemedText";

interface ChipProps extends AccessibilityProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly icon?: IconName;
  readonly trailingIcon?: IconName;
  readonly textVariant?: TextVariant;
  readonly highlighted?: boolean;
  readonly disabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  textVariant = "label",
  highlighted,
  disabled,
  style,
  ...accessibilityProps
}: ChipProps) {
  const { colors } = useTheme();
  const contentColor = highlighted ? colors.onSelected : colors.text;
  const faceStyle = highlighted
    ? { backgroundColor: colors.selected, borderColor: colors.selected }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...accessibilityProps}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.chip, faceStyle, pressed && styles.pressed, disabled && styles.disabled, style]}
    >
      {icon && <Icon name={icon} size={20} color={contentColor} />}
      <ThemedText variant={textVariant} weight="medium" align="center" color={contentColor} style={styles.label}>
        {label}
      </ThemedText>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={contentColor} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 6,
    paddingVertical: SPACING.tiny,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
  pressed: { opacity: OPACITIES.pressed },
  disabled: { opacity: OPACITIES.disabled },
});
