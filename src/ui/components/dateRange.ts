import type { Dayjs } from "dayjs";

/** Local calendar days as YYYY-MM-DD, which compare correctly as strings. Both ends are inclusive. */
export interface DateRange {
  readonly startDate: string;
  readonly endDate: string;
}

export function formatIsoDate(day: Dayjs): string {
  return day.format("YYYY-MM-DD");
}
