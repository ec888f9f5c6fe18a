import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { formatWindow } from "../../../app/trends/trendTexts";
import {
  getTrendWindow,
  isCurrentWindow,
  isOldestWindow,
  shiftPeriod,
  type TrendPeriod,
} from "../../../app/trends/trendWindows";
import { IconButton } from "../../components/IconButton";
import { TextLink } from "../../components/TextLink";
import { ThemedText } from "../../components/ThemedText";
import { SPACING } from "../../theme/metrics";
import { useTheme } from "../../theme/useTheme";

interface PeriodStepperProps {
  readonly period: TrendPeriod;
  readonly now: number;
  readonly onChange: (period: TrendPeriod) => void;
}

export function PeriodStepper({ period, now, onChange }: PeriodStepperProps) {
  const { colors } = useTheme();
  const window = getTrendWindow(period, now);
  const isCurrent = isCurrentWindow(window, now);

  function selectPeriod(nextPeriod: TrendPeriod): void {
    onChange(nextPeriod);
    AccessibilityInfo.announceForAccessibility(formatWindow(getTrendWindow(nextPeriod, now), now));
  }

  return (
    <View style={[styles.stepper, { borderColor: colors.border }]}>
      <IconButton
        icon="chevron_left"
        label="Earlier"
        disabled={isOldestWindow(window, now)}
        onPress={() => selectPeriod(shiftPeriod(period, -1, now))}
      />
      <ThemedText variant="label" align="center" style={styles.label}>
        {formatWindow(window, now)}
      </ThemedText>
      {!isCurrent && (
        <TextLink
          label="Now"
          accessibilityLabel="Back to now"
          variant="label"
          onPress={() => selectPeriod({ rangeId: period.rangeId })}
        />
      )}
      <IconButton
        icon="chevron_right"
        label="Later"
        disabled={isCurrent}
        onPress={() => selectPeriod(shiftPeriod(period, 1, now))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", marginHorizontal: -SPACING.card, borderTopWidth: 1 },
  label: { flex: 1, paddingVertical: SPACING.tiny },
});
