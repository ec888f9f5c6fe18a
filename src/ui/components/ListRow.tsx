import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, View, type AccessibilityProps } from "react-native";

import type { Tone } from "../theme/colors";
import type { IconName } from "../theme/icons";
import { SPACING } from "../theme/metrics";
import { useIsLargeText } from "../theme/useIsLargeText";
import { useTheme } from "../theme/useTheme";
import { Icon } from "./Icon";
import { Subtitle } from "./Subtitle";
import { ThemedText } from "./ThemedText";

interface ListRowProps extends AccessibilityProps {
  readonly title: string;
  readonly subtitle?: ReactNode;
  readonly icon?: IconName;
  readonly iconTone?: Tone;
  /** Static content at the end of the row, inside its touch target. */
  readonly value?: ReactNode;
  /** A control beside the row's touch target, which screen readers focus separately. */
  readonly trailing?: ReactElement | false | null;
  readonly chevron?: boolean;
  readonly danger?: boolean;
  readonly disabled?: boolean;
  readonly onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconTone = "secondary",
  value,
  trailing,
  chevron,
  danger,
  disabled,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const enabledTone = danger ? "danger" : undefined;
  const tone = disabled ? "secondary" : enabledTone;
  const isTextValue = typeof value === "string";
  const contentStyle = [styles.content, isLargeText && styles.largeTextContent];
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone ?? iconTone} />}
      <View style={styles.texts}>
        <ThemedText weight="medium" tone={tone}>
          {title}
        </ThemedText>
        <Subtitle>{subtitle}</Subtitle>
        {isTextValue && isLargeText && <ThemedText tone={tone}>{value}</ThemedText>}
      </View>
      {isTextValue && !isLargeText && (
        <ThemedText align="right" tone={tone} style={styles.value}>
          {value}
        </ThemedText>
      )}
      {!isTextValue && value}
      {chevron && <Icon name="chevron_right" tone="secondary" />}
    </>
  );

  return (
    <View style={[styles.row, isLargeText && styles.largeTextRow]}>
      {onPress ? (
        <Pressable
          role="button"
          {...accessibilityProps}
          disabled={disabled}
          onPress={() => onPress()}
          style={({ pressed }) => [contentStyle, pressed && { backgroundColor: colors.pressed }]}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible {...accessibilityProps} style={contentStyle}>
          {content}
        </View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: SPACING.card,
    paddingVertical: 9,
  },
  // The trailing control wraps to its own line before it narrows the texts enough to break a word.
  largeTextRow: { flexWrap: "wrap", justifyContent: "flex-end" },
  largeTextContent: { minWidth: 250 },
  texts: { flex: 1 },
  value: { maxWidth: "55%" },
  trailing: { maxWidth: "50%", paddingRight: SPACING.card },
});
