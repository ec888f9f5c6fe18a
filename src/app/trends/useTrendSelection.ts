import { useEffect, useState } from "react";

import type { TrendPeriod } from "./trendWindows";

/** What another screen asks the chart to show. `at` is an RFC 3339 time. */
interface TrendRequest {
  readonly channelId?: string;
  readonly at?: string;
}

export interface TrendSelection {
  readonly channelId?: string;
  readonly period: TrendPeriod;
  /** A time in the interval that the user inspects. */
  readonly inspectedTime?: number;
}

export type UpdateTrendSelection = (changes: Partial<TrendSelection>) => void;

/** A request replaces the selection and is then cleared, so that an equal request can follow. */
export function useTrendSelection(
  request: TrendRequest,
  clearRequest: () => void,
): [TrendSelection, UpdateTrendSelection] {
  const requestKey = [request.channelId, request.at].join("");
  const [appliedKey, setAppliedKey] = useState(requestKey);
  const [selection, setSelection] = useState(() => createSelection(request));
  if (requestKey !== appliedKey) {
    setAppliedKey(requestKey);
    if (requestKey) setSelection(createSelection(request));
  }

  useEffect(() => {
    if (requestKey) clearRequest();
  }, [requestKey, clearRequest]);

  return [selection, (changes) => setSelection((previousSelection) => ({ ...previousSelection, ...changes }))];
}

function createSelection({ channelId, at }: TrendRequest): TrendSelection {
  const time = at === undefined ? undefined : Date.parse(at);
  return { channelId, period: { rangeId: "24h", centerTime: time }, inspectedTime: time };
}
