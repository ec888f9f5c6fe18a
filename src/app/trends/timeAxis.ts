import dayjs, { type Dayjs } from "dayjs";

import type { TimeSpan, TrendRangeId, TrendWindow } from "./trendWindows";

interface TickPattern {
  readonly unit: "hour" | "day" | "month";
  readonly isTick: (time: Dayjs, index: number) => boolean;
  readonly format: string;
}

const MONDAY = 1;

const TICK_PATTERNS: Record<TrendRangeId, TickPattern> = {
  "6h": { unit: "hour", isTick: (_, index) => index % 2 === 1, format: "HH:mm" },
  "24h": { unit: "hour", isTick: (time) => time.hour() % 6 === 0, format: "HH:mm" },
  "7d": { unit: "day", isTick: (_, index) => index % 2 === 1, format: "ddd D" },
  "30d": { unit: "day", isTick: (time) => time.day() === MONDAY, format: "D MMM" },
  "1y": { unit: "month", isTick: (time) => time.month() % 2 === 0, format: "MMM" },
};

export interface TimeTick {
  readonly fraction: number;
  readonly label: string;
}

/** Returns the round local times inside `window`. */
export function buildTimeTicks(window: TrendWindow): TimeTick[] {
  const { unit, isTick, format } = TICK_PATTERNS[window.rangeId];
  const firstTime = dayjs(window.startTime).startOf(unit);
  return Array.from({ length: dayjs(window.endTime).diff(firstTime, unit) + 1 }, (_, index) =>
    firstTime.add(index, unit),
  )
    .filter(isTick)
    .map((time) => ({ fraction: getTimeFraction(window, time.valueOf()), label: time.format(format) }))
    .filter(({ fraction }) => fraction >= 0 && fraction < 1);
}

/** Returns 0 at the start of `span` and 1 at its end. */
export function getTimeFraction(span: TimeSpan, time: number): number {
  return (time - span.startTime) / (span.endTime - span.startTime);
}
