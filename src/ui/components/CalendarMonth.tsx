import type { Dayjs } from "dayjs";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../theme/metrics";
import { CalendarDay, type CalendarSelectionProps } from "./CalendarDay";
import { ThemedText } from "./ThemedText";

const WEEKDAY_LABELS = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"];
const DAYS_PER_WEEK = WEEKDAY_LABELS.length;
// A constant week count keeps the month buttons in position from one month to the next.
const WEEK_COUNT = 6;
const MIN_DAY_WIDTH = 44;

interface CalendarMonthProps extends CalendarSelectionProps {
  readonly month: Dayjs;
}

export function CalendarMonth({ month, ...selectionProps }: CalendarMonthProps) {
  return (
    <View style={styles.month}>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {WEEKDAY_LABELS.map((weekdayLabel) => (
          <ThemedText key={weekdayLabel} variant="caption" tone="secondary" align="center" style={styles.cell}>
            {weekdayLabel}
          </ThemedText>
        ))}
      </View>
      {listWeeks(month).map((days, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {days.map((day) => (
            <CalendarDay key={day.valueOf()} day={day} isInMonth={day.isSame(month, "month")} {...selectionProps} />
          ))}
        </View>
      ))}
    </View>
  );
}

function listWeeks(month: Dayjs): Dayjs[][] {
  const firstDay = month.startOf("month");
  const daysSinceMonday = (firstDay.day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return Array.from({ length: WEEK_COUNT }, (_, weekIndex) =>
    WEEKDAY_LABELS.map((_, dayIndex) => firstDay.add(weekIndex * DAYS_PER_WEEK + dayIndex - daysSinceMonday, "day")),
  );
}

const styles = StyleSheet.create({
  // On a narrow screen, the month extends into the padding of its sheet.
  month: { width: "100%", minWidth: DAYS_PER_WEEK * MIN_DAY_WIDTH, alignSelf: "center" },
  week: { flexDirection: "row" },
  weekdays: { paddingBottom: SPACING.tiny },
  cell: { flex: 1 },
});
