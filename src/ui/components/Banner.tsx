import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "../theme/icons";
import { MIN_TOUCH_SIZE, SPACING } from "../theme/metrics";
import { useIsLargeText } from "../theme/useIsLargeText";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { TextLink, type LabeledAction } from "./TextLink";
import { ThemedText } from "./ThemedText";
import { useAnnouncement } from "./useAnnouncement";

const APPEARANCES = {
  info: { surfaceTone: "default", iconTone: "secondary", defaultIcon: "info" },
  warning: { surfaceTone: "warning", iconTone: "warning", defaultIcon: "error" },
  danger: { surfaceTone: "danger", iconTone: "danger", defaultIcon: "warning" },
} as const;

interface BannerProps {
  /** Text, which may hold `StrongText` spans. */
  readonly message: ReactNode;
  readonly title?: string;
  readonly tone?: keyof typeof APPEARANCES;
  readonly icon?: IconName;
  readonly action?: LabeledAction;
  /** Makes the whole banner a button with a chevron. Not for use with `action`. */
  readonly onPress?: () => void;
}

export function Banner({ message, title, tone = "info", icon, action, onPress }: BannerProps) {
  const isLargeText = useIsLargeText();
  const { surfaceTone, iconTone, defaultIcon } = APPEARANCES[tone];
  const plainText = [title, message].filter((part) => typeof part === "string").join(". ");
  useAnnouncement(tone === "info" ? undefined : plainText);
  return (
    <Card tone={surfaceTone} onPress={onPress} style={styles.banner}>
      <View style={styles.row}>
        <Icon name={icon ?? defaultIcon} tone={iconTone} />
        <View style={styles.texts}>
          {title ? (
            <ThemedText variant="note" weight="semiBold">
              {title}
            </ThemedText>
          ) : null}
          <ThemedText variant="note">{message}</ThemedText>
        </View>
        {action && !isLargeText && <TextLink {...action} variant="label" />}
        {onPress && <Icon name="chevron_right" tone="secondary" />}
      </View>
      {action && isLargeText && <TextLink {...action} variant="label" style={styles.stackedAction} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: 0, paddingHorizontal: SPACING.card },
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 10 },
  texts: { flex: 1, paddingVertical: 11 },
  stackedAction: { alignSelf: "flex-end" },
});
