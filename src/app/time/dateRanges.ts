import dayjs from "dayjs";

import { formatDate, formatDay, type Timestamp } from "../format/times";

/** Days of the phone's calendar as YYYY-MM-DD. Both ends are inclusive. */
export type LocalDateRange = Readonly<Record<"startDate" | "endDate", string>>;

/** Returns the API's inclusive `from` and exclusive `to`. A day can have 23 or 25 hours. */
export function convertToTimeRange({ startDate, endDate }: LocalDateRange): { from: string; to: string } {
  return {
    from: dayjs(startDate).toISOString(),
    // Where clocks skip midnight, `endDate` starts at 01:00.
    to: dayjs(endDate).add(1, "day").startOf("day").toISOString(),
  };
}

/** "Today", "Wed 6 Jan" or "2 Jan – 8 Jan". */
export function formatDateRange({ startDate, endDate }: LocalDateRange, now: Timestamp): string {
  if (startDate === endDate) return formatDay(startDate, now);
  return `${formatDate(startDate, now)} – ${formatDate(endDate, now)}`;
}
