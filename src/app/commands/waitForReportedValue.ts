import type { QueryClient } from "@tanstack/react-query";

import type { Channel, Device } from "../../protocol/api/types";
import { queryKeys } from "../query/queryKeys";

const REPORT_TIMEOUT_MS = 2000;

/** Resolves once the cached state of `channel` rounds to `value`, or after 2 s. */
export function waitForReportedValue(queryClient: QueryClient, channel: Channel, value: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, REPORT_TIMEOUT_MS);
    const unsubscribe = queryClient.getQueryCache().subscribe(checkValue);
    checkValue();

    function checkValue(): void {
      const device = queryClient.getQueryData<Device>(queryKeys.device(channel.deviceId));
      const reportedValue = device?.channels.find(({ id }) => id === channel.id)?.state.value ?? null;
      if (reportedValue !== null && Math.round(reportedValue) === value) stopWaiting();
    }

    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}
