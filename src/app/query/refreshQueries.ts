import type { QueryClient, QueryKey } from "@tanstack/react-query";

/** Refetches the queries under `queryKey` that a screen shows, and marks the others stale. */
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // Invalidation alone keeps a query's first request, whose response can predate the change.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
