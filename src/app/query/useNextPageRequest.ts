import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";

export type PagedQuery<Page = unknown> = UseInfiniteQueryResult<InfiniteData<Page>>;

/**
 * Returns a function that requests one more page. The request waits for a running refetch, and is repeated if a
 * reconnect cancels it. `fetchNextPage` alone would discard that refetch, or be lost.
 */
export function useNextPageRequest(query: PagedQuery): () => void {
  const { data, dataUpdatedAt, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const pageCount = data?.pages.length ?? 0;
  const [requestedPageCount, setRequestedPageCount] = useState(0);
  const isDue = requestedPageCount > pageCount && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (isDue) void fetchNextPage({ cancelRefetch: false });
  }, [isDue, dataUpdatedAt, fetchNextPage]);

  return () => setRequestedPageCount(pageCount + 1);
}
