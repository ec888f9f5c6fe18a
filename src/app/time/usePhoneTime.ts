import { useEffect, useState } from "react";

import { subscribeToForeground } from "../lifecycle/subscribeToForeground";

const DEFAULT_INTERVAL_MS = 15_000;

/** Returns `Date.now()`, updated every `intervalMs` and on resume. */
export function usePhoneTime(intervalMs = DEFAULT_INTERVAL_MS): number {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const updateTime = (): void => {
      setCurrentTime(Date.now());
    };
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = subscribeToForeground(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);

  return currentTime;
}
