import { type InfiniteData, useInfiniteQuery, useMutation, type UseMutationResult } from "@tanstack/react-query";

import { unwrapResponse } from "../../protocol/api/apiClient";
import type { Alarm, Schemas } from "../../protocol/api/types";
import { queryKeys } from "../query/queryKeys";
import { cacheSavedData } from "../query/refreshQueries";
import type { PagedQuery } from "../query/useNextPageRequest";
import { useServices } from "../services/ServicesProvider";

export const MAX_NOTE_LENGTH = 500;

const ALARM_PAGES_KEY = [...queryKeys.alarms, "pages"];

export type AlarmPage = Schemas["AlarmListResponse"];

/** The alarms of all the user's devices, newest first, in pages of 50. */
export function useAlarmPages(status: "active" | "past"): PagedQuery<AlarmPage> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: [...ALARM_PAGES_KEY, status],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET("/api/v1/alarms", { params: { query: { status, cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
}

export function useAcknowledgeAlarm(id: string): UseMutationResult<Alarm, Error, void> {
  const { api } = useServices();
  return useAlarmMutation(() =>
    unwrapResponse(api.POST("/api/v1/alarms/{id}/acknowledge", { params: { path: { id } } })),
  );
}

/** Empty text removes the note. */
export function useSaveAlarmNote(id: string): UseMutationResult<Alarm, Error, string> {
  const { api } = useServices();
  return useAlarmMutation((note) =>
    unwrapResponse(api.PUT("/api/v1/alarms/{id}/note", { params: { path: { id } }, body: { note } })),
  );
}

function useAlarmMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Alarm>,
): UseMutationResult<Alarm, Error, Variables> {
  const { queryClient } = useServices();
  return useMutation({
    mutationFn,
    onSuccess: (alarm) =>
      cacheSavedData(queryClient, queryKeys.alarms, () => {
        queryClient.setQueriesData<InfiniteData<AlarmPage>>(
          { queryKey: ALARM_PAGES_KEY },
          (data) => data && { ...data, pages: data.pages.map((page) => replaceAlarm(page, alarm)) },
        );
      }),
  });
}

function replaceAlarm(page: AlarmPage, savedAlarm: Alarm): AlarmPage {
  return { ...page, items: page.items.map((alarm) => (alarm.id === savedAlarm.id ? savedAlarm : alarm)) };
}
