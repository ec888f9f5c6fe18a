import type { UseQueryResult } from "@tanstack/react-query";

import { getErrorMessage } from "../../app/errors/errorMessages";
import { ErrorMessage } from "../components/ErrorMessage";
import { SkeletonList } from "../components/SkeletonList";

/** The skeleton or the error of a query that has no data. */
export function QueryPlaceholder({ query }: { readonly query: UseQueryResult }) {
  if (!query.isError) return <SkeletonList count={3} />;
  return <ErrorMessage message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />;
}
