import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import type { Tone } from "../theme/colors";
import { MIN_TOUCH_SIZE, OPACITIES, SPACING } from "../theme/metrics";
import type { TextVariant } from "../theme/typography";
import { Spinner } from "./Spinner";
import { ThemedText } from "./ThemedText";

export interface LabeledAction {
  readonly label: string;
  readonly onPress: () => void;
  readonly accessibilityLabel?: string;
  readonly disabled?: boolean;
  readonly busy?: boolean;
}

interface TextLinkProps extends LabeledAction {
  readonly tone?: Tone;
  readonly variant?: TextVariant;
  readonly style?: StyleProp<ViewStyle>;
}

export function TextLink({
  label,
  onPress,
  accessibilityLabel = label,
  disabled,
  busy,
  tone = "link",
  variant,
  style,
}: TextLinkProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.link, pressed && styles.pressed, style]}
    >
      {busy && <Spinner size={18} />}
      <ThemedText
        variant={variant}
        weight="semiBold"
        align="center"
        tone={disabled ? "secondary" : tone}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.small,
  },
  label: { flexShrink: 1 },
  pressed: { opacity: OPACITIES.pressed },
});
