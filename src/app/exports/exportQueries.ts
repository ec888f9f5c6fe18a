import { useMutation, type UseMutationResult, useQuery, type DefinedUseQueryResult } from "@tanstack/react-query";
import { Linking } from "react-native";

import { type ApiClient, unwrapResponse } from "../../protocol/api/apiClient";
import type { Schemas } from "../../protocol/api/types";
import { queryKeys } from "../query/queryKeys";
import { useServices } from "../services/ServicesProvider";
import { convertToTimeRange, type LocalDateRange } from "../time/dateRanges";

const POLL_INTERVAL_MS = 1000;

export type ExportJob = Schemas["ExportResponse"];

/** The phone's IANA time zone, such as "Europe/Berlin". */
export function getTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function isUnfinished({ status }: ExportJob): boolean {
  return status === "pending" || status === "running";
}

export function createExportJob(
  api: ApiClient,
  deviceId: string,
  kind: ExportJob["kind"],
  dateRange: LocalDateRange,
): Promise<ExportJob> {
  const body = { kind, timeZone: getTimeZone(), ...convertToTimeRange(dateRange) };
  return unwrapResponse(api.POST("/api/v1/devices/{id}/exports", { params: { path: { id: deviceId } }, body }));
}

/** Polls `createdJob` until it has finished. */
export function useExportJob(createdJob: ExportJob): DefinedUseQueryResult<ExportJob> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.export(createdJob.id),
    queryFn: () => fetchExportJob(api, createdJob.id),
    initialData: createdJob,
    refetchInterval: ({ state }) => (state.data && isUnfinished(state.data) ? POLL_INTERVAL_MS : false),
  });
}

/** Fetches a new link and opens it, because a link lasts only minutes. */
export function useOpenExportFile(exportId: string): UseMutationResult<void, Error, void> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: async () => {
      const job = await fetchExportJob(api, exportId);
      queryClient.setQueryData(queryKeys.export(exportId), job);
      if (job.downloadUrl) await Linking.openURL(job.downloadUrl);
    },
  });
}

function fetchExportJob(api: ApiClient, exportId: string): Promise<ExportJob> {
  return unwrapResponse(api.GET("/api/v1/exports/{id}", { params: { path: { id: exportId } } }));
}
