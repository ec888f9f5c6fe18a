import type { Query, QueryClient, QueryKey } from "@tanstack/react-query";

// Limits the request rate, and leaves time for a paged list to request its next page.
export const FOLLOW_UP_DELAY_MS = 300;

const queuedRefreshes = new WeakMap<Query, Promise<void>>();

/**
 * Refetches the queries under `queryKeys` that a screen shows, and marks the others stale. Resolves after responses that
 * were requested no earlier than this call.
 *
 * A request in flight finishes first, and all calls during it share one follow-up. If each call canceled that request,
 * calls that come faster than responses would keep the data from ever loading.
 */
export async function refreshQueries(queryClient: QueryClient, ...queryKeys: QueryKey[]): Promise<void> {
  const queries = queryKeys.flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }));
  await Promise.all(queries.map((query) => queuedRefreshes.get(query) ?? refreshQuery(queryClient, query)));
}

/** Shows the result of a save at once, which `writeCache` puts into the queries under `queryKey`. */
export async function cacheSavedData(
  queryClient: QueryClient,
  queryKey: QueryKey,
  writeCache: () => void,
): Promise<void> {
  // A response in flight can predate the save, and would undo it.
  await queryClient.cancelQueries({ queryKey });
  writeCache();
  void refreshQueries(queryClient, queryKey);
}

function refreshQuery(queryClient: QueryClient, query: Query): Promise<void> {
  const filters = { predicate: (candidate: Query) => candidate === query };
  if (queryClient.isFetching(filters) === 0) return queryClient.invalidateQueries(filters);
  const queuedRefresh = waitForFollowUp(query).then(() => {
    queuedRefreshes.delete(query);
    return refreshQuery(queryClient, query);
  });
  queuedRefreshes.set(query, queuedRefresh);
  return queuedRefresh;
}

async function waitForFollowUp(query: Query): Promise<void> {
  await query.promise?.catch(() => undefined);
  await new Promise((resolve) => setTimeout(resolve, FOLLOW_UP_DELAY_MS));
}
