import dayjs, { type Dayjs } from "dayjs";

import type { LocalDateRange } from "../time/dateRanges";

/** Five years. The server accepts a few days more. */
export const MAX_EXPORT_DAY_COUNT = 1827;

export const EXPORT_PRESETS = [
  { value: "last7Days", label: "Last 7 days" },
  { value: "last30Days", label: "Last 30 days" },
  { value: "lastMonth", label: "Last month" },
  { value: "thisYear", label: "This year" },
  { value: "lastYear", label: "Last year" },
] as const;

export type ExportPreset = (typeof EXPORT_PRESETS)[number]["value"];
export type ExportPeriod = ExportPreset | LocalDateRange;

export function resolveDateRange(period: ExportPeriod, now: number): LocalDateRange {
  if (typeof period !== "string") return period;
  const today = dayjs(now);
  const getPreviousBounds = (unit: "month" | "year"): [Dayjs, Dayjs] => {
    const day = today.subtract(1, unit);
    return [day.startOf(unit), day.endOf(unit)];
  };
  const boundsByPreset: Record<ExportPreset, [Dayjs, Dayjs]> = {
    last7Days: [today.subtract(6, "day"), today],
    last30Days: [today.subtract(29, "day"), today],
    lastMonth: getPreviousBounds("month"),
    thisYear: [today.startOf("year"), today],
    lastYear: getPreviousBounds("year"),
  };
  const [firstDay, lastDay] = boundsByPreset[period];
  return { startDate: firstDay.format("YYYY-MM-DD"), endDate: lastDay.format("YYYY-MM-DD") };
}
