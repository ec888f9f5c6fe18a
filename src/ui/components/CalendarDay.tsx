import type { Dayjs } from "dayjs";
import { Pressable, StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, OPACITIES, RADII } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";
import { formatIsoDate, type DateRange } from "./dateRange";
import { ThemedText } from "./ThemedText";

export interface CalendarSelectionProps {
  readonly range: DateRange | undefined;
  /** The last day that can be selected. */
  readonly todayDate: string;
  readonly onSelectDate: (date: string) => void;
}

interface CalendarDayProps extends CalendarSelectionProps {
  readonly day: Dayjs;
  readonly isInMonth: boolean;
}

export function CalendarDay({ day, isInMonth, range, todayDate, onSelectDate }: CalendarDayProps) {
  const { colors } = useTheme();
  const date = formatIsoDate(day);
  const isStart = date === range?.startDate;
  const isEnd = date === range?.endDate;
  const isEndpoint = isStart || isEnd;
  const isSelected = range !== undefined && date >= range.startDate && date <= range.endDate;
  const isFuture = date > todayDate;
  return (
    <Pressable
      role="button"
      aria-label={day.format("D MMMM YYYY")}
      aria-selected={isSelected}
      disabled={isFuture}
      onPress={() => onSelectDate(date)}
      style={({ pressed }) => [styles.target, pressed && styles.pressed, isFuture && styles.disabled]}
    >
      <View
        style={[
          styles.rangeBand,
          isSelected && { backgroundColor: colors.selectedSurface },
          isStart && styles.rangeStart,
          isEnd && styles.rangeEnd,
        ]}
      >
        <View
          style={[
            styles.face,
            date === todayDate && { borderColor: colors.accent },
            isEndpoint && { backgroundColor: colors.selected },
          ]}
        >
          <ThemedText
            weight={isInMonth ? "medium" : "regular"}
            tone={isInMonth && !isFuture ? "default" : "secondary"}
            color={isEndpoint ? colors.onSelected : undefined}
          >
            {day.date()}
          </ThemedText>
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, height: MIN_TOUCH_SIZE, paddingVertical: 2 },
  rangeBand: { flex: 1 },
  rangeStart: { borderTopLeftRadius: RADII.control, borderBottomLeftRadius: RADII.control },
  rangeEnd: { borderTopRightRadius: RADII.control, borderBottomRightRadius: RADII.control },
  face: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: RADII.control,
  },
  pressed: { opacity: OPACITIES.pressed },
  disabled: { opacity: OPACITIES.disabled },
});
