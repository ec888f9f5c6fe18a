import dayjs from "dayjs";

/** An RFC 3339 string, or milliseconds since the epoch. */
export type Timestamp = string | number;

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_DAY = 86_400;

/** "14:32" in the phone's time zone. */
export function formatTime(timestamp: Timestamp): string {
  return dayjs(timestamp).format("HH:mm");
}

/** "6 Jan", or "6 Jan 2026" outside the year of `now`. */
export function formatDate(timestamp: Timestamp, now: Timestamp): string {
  const date = dayjs(timestamp);
  return date.format(date.isSame(now, "year") ? "D MMM" : "D MMM YYYY");
}

/** "14:32" on the day of `now`, otherwise "6 Jan, 05:40". */
export function formatDateTime(timestamp: Timestamp, now: Timestamp): string {
  if (dayjs(timestamp).isSame(now, "day")) return formatTime(timestamp);
  return `${formatDate(timestamp, now)}, ${formatTime(timestamp)}`;
}

/** "at 14:05" on the day of `now`, otherwise "on 6 Jan, 14:05". */
export function formatTimePhrase(timestamp: Timestamp, now: Timestamp): string {
  return `${dayjs(timestamp).isSame(now, "day") ? "at" : "on"} ${formatDateTime(timestamp, now)}`;
}

/** "Today", "Yesterday" or "Wed 6 Jan". */
export function formatDay(timestamp: Timestamp, now: Timestamp): string {
  const date = dayjs(timestamp);
  if (date.isSame(now, "day")) return "Today";
  if (date.isSame(dayjs(now).subtract(1, "day"), "day")) return "Yesterday";
  return `${date.format("ddd")} ${formatDate(timestamp, now)}`;
}

/** "just now", "12 min ago", and the result of `formatDateTime` from one hour on. */
export function formatRelativeTime(timestamp: Timestamp, now: Timestamp): string {
  const elapsedMinutes = dayjs(now).diff(timestamp, "minute");
  if (elapsedMinutes < 1) return "just now";
  if (elapsedMinutes < 60) return `${elapsedMinutes} min ago`;
  return formatDateTime(timestamp, now);
}

/** The two largest units: "45 s", "1 min 30 s", "2 h 5 min", "3 d". */
export function formatDuration(durationSeconds: number): string {
  const seconds = Math.max(0, Math.floor(durationSeconds));
  const parts = [
    { count: Math.floor(seconds / SECONDS_PER_DAY), unit: "d" },
    { count: Math.floor((seconds % SECONDS_PER_DAY) / SECONDS_PER_HOUR), unit: "h" },
    { count: Math.floor((seconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE), unit: "min" },
    { count: seconds % SECONDS_PER_MINUTE, unit: "s" },
  ];
  const firstIndex = parts.findIndex(({ count }) => count > 0);
  if (firstIndex === -1) return "0 s";
  return parts
    .slice(firstIndex, firstIndex + 2)
    .filter(({ count }) => count > 0)
    .map(({ count, unit }) => `${count} ${unit}`)
    .join(" ");
}

/** The time from `start` to `end`, in whole minutes from one minute on: "45 s", "12 min". */
export function formatElapsedTime(start: Timestamp, end: Timestamp): string {
  const seconds = dayjs(end).diff(start, "second");
  if (seconds < SECONDS_PER_MINUTE) return formatDuration(seconds);
  return formatDuration(seconds - (seconds % SECONDS_PER_MINUTE));
}
