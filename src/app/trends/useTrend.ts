import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { type ApiClient, unwrapResponse } from "../../protocol/api/apiClient";
import type { Channel, ChannelKind } from "../../protocol/api/types";
import { listChannelsByKind } from "../channels/listChannelsByKind";
import { queryKeys } from "../query/queryKeys";
import { useServices } from "../services/ServicesProvider";
import { buildTrend, type Trend } from "./buildTrend";
import { getTrendWindow, type TrendPeriod, type TrendWindow } from "./trendWindows";

const RECORDED_KINDS: readonly ChannelKind[] = ["temp", "hum", "ct", "adc"];
// No live event announces a reading.
const REFETCH_INTERVAL_MS = 30_000;

export function isRecordedKind(kind: ChannelKind): boolean {
  return RECORDED_KINDS.includes(kind);
}

export function listRecordedChannels(channels: readonly Channel[]): Channel[] {
  return listChannelsByKind(channels, RECORDED_KINDS);
}

/** The key holds the period and not its window, so that the chart stays on screen while the window advances. */
export function useTrend(channelId: string, period: TrendPeriod, isVisible: boolean): UseQueryResult<Trend> {
  const { api, serverClock } = useServices();
  return useQuery({
    queryKey: [...queryKeys.readings(channelId), period],
    queryFn: () => fetchTrend(api, channelId, getTrendWindow(period, Date.now() + serverClock.phoneOffsetMs.get())),
    enabled: isVisible,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

async function fetchTrend(api: ApiClient, channelId: string, window: TrendWindow): Promise<Trend> {
  const query = {
    from: new Date(window.startTime).toISOString(),
    to: new Date(window.endTime).toISOString(),
    intervalSec: window.intervalMs / 1000,
  };
  const params = { path: { id: channelId }, query };
  return buildTrend(window, await unwrapResponse(api.GET("/api/v1/channels/{id}/readings", { params })));
}
