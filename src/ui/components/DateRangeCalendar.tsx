import dayjs from "dayjs";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { CalendarMonth } from "./CalendarMonth";
import type { DateRange } from "./dateRange";
import { IconButton } from "./IconButton";
import { ThemedText } from "./ThemedText";
import { useAnnouncement } from "./useAnnouncement";

interface DateRangeCalendarProps {
  readonly value: DateRange | undefined;
  readonly onChange: (range: DateRange) => void;
  readonly todayDate: string;
}

/** The first press selects one day. The second extends the selection to a range, in either direction. */
export function DateRangeCalendar({ value, onChange, todayDate }: DateRangeCalendarProps) {
  const [month, setMonth] = useState(() => dayjs(value?.endDate ?? todayDate).startOf("month"));
  const [anchorDate, setAnchorDate] = useState<string>();
  const monthName = month.format("MMMM YYYY");
  useAnnouncement(monthName);

  function selectDate(date: string) {
    const otherDate = anchorDate ?? date;
    onChange(date < otherDate ? { startDate: date, endDate: otherDate } : { startDate: otherDate, endDate: date });
    setAnchorDate(anchorDate ? undefined : date);
  }

  return (
    <View>
      <View style={styles.monthBar}>
        <IconButton icon="chevron_left" label="Previous month" onPress={() => setMonth(month.subtract(1, "month"))} />
        <ThemedText variant="name" align="center" style={styles.monthName}>
          {monthName}
        </ThemedText>
        <IconButton
          icon="chevron_right"
          label="Next month"
          disabled={!month.isBefore(todayDate, "month")}
          onPress={() => setMonth(month.add(1, "month"))}
        />
      </View>
      <CalendarMonth month={month} range={value} todayDate={todayDate} onSelectDate={selectDate} />
    </View>
  );
}

const styles = StyleSheet.create({
  monthBar: { flexDirection: "row", alignItems: "center" },
  monthName: { flex: 1 },
});
