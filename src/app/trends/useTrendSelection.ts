import { useState } from "react";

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

/** Each new `request` object replaces the selection, even if its values equal those of the last one. */
export function useTrendSelection(request: TrendRequest | undefined): [TrendSelection, UpdateTrendSelection] {
  const [appliedRequest, setAppliedRequest] = useState(request);
  const [selection, setSelection] = useState(() => createSelection(request));
  if (request && request !== appliedRequest) {
    setAppliedRequest(request);
    setSelection(createSelection(request));
  }
  return [selection, (changes) => setSelection((previousSelection) => ({ ...previousSelection, ...changes }))];
}

function createSelection({ channelId, at }: TrendRequest = {}): TrendSelection {
  const time = at === undefined ? undefined : Date.parse(at);
  return { channelId, period: { rangeId: "24h", centerTime: time }, inspectedTime: time };
}
