import { usePhoneTime } from "./usePhoneTime";

const TICK_INTERVAL_MS = 500;

/** Returns the whole seconds that remain, from `durationSeconds` to 0. `startedAt` is a value of `Date.now()`. */
export function useCountdown(startedAt: number, durationSeconds: number): number {
  const now = usePhoneTime(TICK_INTERVAL_MS);
  const elapsedSeconds = Math.max(0, Math.floor((now - startedAt) / 1000));
  return Math.max(0, durationSeconds - elapsedSeconds);
}
