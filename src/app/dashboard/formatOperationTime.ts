import dayjs from "dayjs";

import { formatDateTime, type Timestamp } from "../format/times";

/** "at 14:05" on the day of `now`, otherwise "on 6 Jan, 14:05". */
export function formatOperationTime(timestamp: Timestamp, now: Timestamp): string {
  return `${dayjs(timestamp).isSame(now, "day") ? "at" : "on"} ${formatDateTime(timestamp, now)}`;
}
