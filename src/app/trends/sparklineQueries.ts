import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { unwrapResponse } from "../../protocol/api/apiClient";
import type { Schemas } from "../../protocol/api/types";
import { queryKeys } from "../query/queryKeys";
import { useServices } from "../services/ServicesProvider";

// No live event announces a reading, and the server stores one every five minutes.
const REFETCH_INTERVAL_MS = 300_000;

interface SparklineBar {
  readonly minimum: number;
  readonly maximum: number;
  readonly danger: boolean;
}

/** One bar per hour for the last 24 hours, oldest first. Null is a gap. */
export type BarsByChannelId = Readonly<Record<string, readonly (SparklineBar | null)[]>>;
type BarsByDeviceId = BarsByChannelId;

export function useDeviceSparklines(deviceId: string): UseQueryResult<BarsByChannelId> {
  const { api } = useServices();
  return useQuery({
    queryKey: [...queryKeys.sparklines, deviceId],
    queryFn: () => unwrapResponse(api.GET("/api/v1/devices/{id}/sparklines", { params: { path: { id: deviceId } } })),
    select: indexBarsByChannelId,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function useFavoriteSparklines(): UseQueryResult<BarsByChannelId> {
  const { api } = useServices();
  return useQuery({
    // Under this prefix, starring a channel refetches it.
    queryKey: [...queryKeys.favorites, "sparklines"],
    queryFn: () => unwrapResponse(api.GET("/api/v1/me/favorites/sparklines")),
    select: indexBarsByChannelId,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function useTemperatureSparklines(): UseQueryResult<BarsByDeviceId> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.sparklines,
    queryFn: () => unwrapResponse(api.GET("/api/v1/sparklines")),
    select: indexBarsByDeviceId,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

function indexBarsByDeviceId({ items }: Schemas["SparklineListResponse"]): BarsByDeviceId {
  return Object.fromEntries(items.map(({ deviceId, bars }) => [deviceId, bars.map(toSparklineBar)]));
}

function indexBarsByChannelId({ items }: Schemas["SparklineListResponse"]): BarsByChannelId {
  return Object.fromEntries(items.map(({ channelId, bars }) => [channelId, bars.map(toSparklineBar)]));
}

function toSparklineBar(bar: Schemas["SparklineBarResponse"] | null): SparklineBar | null {
  return bar && { minimum: bar.minimum, maximum: bar.maximum, danger: bar.exceedsThreshold };
}
