import dayjs from "dayjs";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../theme/metrics";
import { BottomSheet, type SheetProps } from "./BottomSheet";
import { ChoiceChips } from "./ChoiceChips";
import { formatIsoDate, type DateRange } from "./dateRange";
import { DateRangeCalendar } from "./DateRangeCalendar";
import { InlineError } from "./InlineError";
import { RaisedButton } from "./RaisedButton";
import { ThemedText } from "./ThemedText";

const DAY_COUNT_PRESETS = [
  { value: 1, label: "Today" },
  { value: 7, label: "Last 7 days" },
  { value: 30, label: "Last 30 days" },
];

interface DateRangeFormProps {
  readonly value: DateRange | undefined;
  readonly onApply: (range: DateRange) => void;
  /** Adds an "Any date" button. */
  readonly onClear?: () => void;
  readonly onClose: () => void;
  readonly maxDayCount?: number;
}

/** Picks past days. It closes itself before it calls `onApply` or `onClear`. */
export function DateRangeSheet({ visible, title, ...formProps }: SheetProps & DateRangeFormProps) {
  return (
    <BottomSheet visible={visible} title={title} onClose={formProps.onClose}>
      <DateRangeForm {...formProps} />
    </BottomSheet>
  );
}

function DateRangeForm({ value, onApply, onClear, onClose, maxDayCount = Infinity }: DateRangeFormProps) {
  const [todayDate] = useState(() => formatIsoDate(dayjs()));
  const [range, setRange] = useState(value);
  // A new key resets the calendar's month and its half-finished selection.
  const [calendarKey, setCalendarKey] = useState(0);
  const dayCount = range ? dayjs(range.endDate).diff(range.startDate, "day") + 1 : 0;
  const isTooLong = dayCount > maxDayCount;

  function selectPreset(presetDayCount: number) {
    setRange({ startDate: formatIsoDate(dayjs(todayDate).subtract(presetDayCount - 1, "day")), endDate: todayDate });
    setCalendarKey(calendarKey + 1);
  }

  function applyRange() {
    if (range) {
      onClose();
      onApply(range);
    }
  }

  function clearRange() {
    onClose();
    onClear?.();
  }

  return (
    <>
      <ChoiceChips
        label="Period"
        hideLabel
        options={DAY_COUNT_PRESETS}
        value={range?.endDate === todayDate ? dayCount : undefined}
        onChange={selectPreset}
      />
      <DateRangeCalendar key={calendarKey} value={range} onChange={setRange} todayDate={todayDate} />
      {isTooLong ? (
        <InlineError message={`Choose ${maxDayCount} days or fewer.`} />
      ) : (
        <ThemedText tone="secondary" align="center">
          {describeRange(range)}
        </ThemedText>
      )}
      <View style={styles.buttons}>
        {onClear && <RaisedButton label="Any date" variant="secondary" onPress={clearRange} style={styles.button} />}
        <RaisedButton label="Apply" disabled={!range || isTooLong} onPress={applyRange} style={styles.button} />
      </View>
    </>
  );
}

function describeRange(range: DateRange | undefined): string {
  if (!range) {
    return "Tap the first day, then the last.";
  }
  const distinctDates = [...new Set([range.startDate, range.endDate])];
  return distinctDates.map((date) => dayjs(date).format("D MMM YYYY")).join(" – ");
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: SPACING.gap },
  button: { flex: 1 },
});
