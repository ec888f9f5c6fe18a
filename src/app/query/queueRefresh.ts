import { hashKey, type QueryClient, type QueryKey } from "@tanstack/react-query";

import { refreshQueries } from "./refreshQueries";

// Limits the request rate, and leaves time for a paged list to load its next page.
export const FOLLOW_UP_DELAY_MS = 1_000;

type RefreshState = "running" | "outdated";

const refreshStatesByClient = new WeakMap<QueryClient, Map<string, RefreshState>>();

/**
 * Like `refreshQueries`, but all calls during a refresh share one follow-up. If each canceled the request before it,
 * calls that come faster than responses would keep the data from ever loading.
 */
export async function queueRefresh(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  const states = refreshStatesByClient.get(queryClient) ?? new Map<string, RefreshState>();
  refreshStatesByClient.set(queryClient, states);
  const keyHash = hashKey(queryKey);
  const isRunning = states.has(keyHash);
  states.set(keyHash, "outdated");
  if (isRunning) return;

  while (states.get(keyHash) === "outdated") {
    states.set(keyHash, "running");
    await refreshQueries(queryClient, queryKey);
    if (states.get(keyHash) === "outdated") await new Promise((resolve) => setTimeout(resolve, FOLLOW_UP_DELAY_MS));
  }
  states.delete(keyHash);
}
