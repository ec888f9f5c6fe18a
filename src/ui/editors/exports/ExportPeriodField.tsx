import { useState } from "react";
import { StyleSheet } from "react-native";

import {
  EXPORT_PRESETS,
  type ExportPeriod,
  type ExportPreset,
  MAX_EXPORT_DAY_COUNT,
  resolveDateRange,
} from "../../../app/exports/exportPeriods";
import { getTimeZone } from "../../../app/exports/exportQueries";
import { formatDateRange } from "../../../app/time/dateRanges";
import { useCurrentTime } from "../../../app/time/useCurrentTime";
import { ChoiceChips } from "../../components/ChoiceChips";
import { DateRangeSheet } from "../../components/DateRangeSheet";

const PERIOD_OPTIONS = [...EXPORT_PRESETS, { value: "custom", label: "Other dates", icon: "calendar_month" }] as const;

interface ExportPeriodFieldProps {
  readonly value: ExportPeriod;
  readonly error?: string;
  readonly onChange: (period: ExportPeriod) => void;
}

export function ExportPeriodField({ value, error, onChange }: ExportPeriodFieldProps) {
  const now = useCurrentTime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPreset = typeof value === "string";
  const timeZoneName = getTimeZone().replaceAll("_", " ");
  return (
    <>
      <ChoiceChips<ExportPreset | "custom">
        label="Period"
        hint={`${formatDateRange(resolveDateRange(value, now), now)}, in ${timeZoneName} time`}
        error={error}
        options={PERIOD_OPTIONS}
        chipStyle={styles.chip}
        value={isPreset ? value : "custom"}
        onChange={(option) => (option === "custom" ? setIsSheetOpen(true) : onChange(option))}
      />
      <DateRangeSheet
        visible={isSheetOpen}
        title="Dates to export"
        value={isPreset ? undefined : value}
        maxDayCount={MAX_EXPORT_DAY_COUNT}
        onApply={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // At most three in a row, so that the six options form two equal rows.
  chip: { minWidth: "25%" },
});
