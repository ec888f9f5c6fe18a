import type { InfiniteData, Query, QueryClient, QueryKey } from "@tanstack/react-query";

import { hasErrorCode } from "../../protocol/api/ApiError";

// Android cannot read back an AsyncStorage value of more than 2 MB, and a UTF-16 code unit takes up to 3 bytes.
const MAX_TOTAL_LENGTH = 650_000;
const MEMORY_ONLY_GC_TIME_MS = 300_000;

const PRIORITY_RESOURCES: readonly unknown[] = ["currentUser", "favorites", "devices", "alarms"];

/** The first key elements of the resources that are shown offline. */
export const PERSISTED_RESOURCES = [...PRIORITY_RESOURCES, "device", "alarmRules", "history", "members", "sparklines"];

/** Exempts one query of a persisted resource. */
export const MEMORY_ONLY_OPTIONS = { meta: { isMemoryOnly: true }, gcTime: MEMORY_ONLY_GC_TIME_MS };

export interface PersistedQuery {
  readonly queryKey: QueryKey;
  readonly data: unknown;
  readonly updatedAt: number;
}

/** Returns the results that fit into storage: the priority resources first, then the most recently updated. */
export function selectPersistedQueries(queryClient: QueryClient): PersistedQuery[] {
  const queries = queryClient.getQueryCache().findAll({ predicate: isPersisted }).sort(comparePriority);
  const selectedQueries: PersistedQuery[] = [];
  let remainingLength = MAX_TOTAL_LENGTH;
  for (const { queryKey, state } of queries) {
    const query = { queryKey, data: keepFirstPage(state.data), updatedAt: state.dataUpdatedAt };
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    remainingLength -= length;
    selectedQueries.push(query);
  }
  return selectedQueries;
}

function isPersisted({ queryKey, meta, state }: Query): boolean {
  if (!PERSISTED_RESOURCES.includes(queryKey[0]) || meta?.isMemoryOnly) return false;
  return state.data !== undefined && !hasErrorCode(state.error, "notFound");
}

function comparePriority(first: Query, second: Query): number {
  const getPriority = ({ queryKey }: Query): number => Number(PRIORITY_RESOURCES.includes(queryKey[0]));
  return getPriority(second) - getPriority(first) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

function keepFirstPage(data: unknown): unknown {
  return isPaged(data) ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}
