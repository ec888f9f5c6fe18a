import type { UseQueryResult } from "@tanstack/react-query";

import { getErrorMessage } from "../../app/errors/errorMessages";
import { ErrorMessage } from "../components/ErrorMessage";
import { SkeletonList } from "../components/SkeletonList";

interface QueryPlaceholderProps {
  readonly query: UseQueryResult;
  readonly errorTitle?: string;
}

/** The skeleton or the error of a query that has no data. */
export function QueryPlaceholder({ query, errorTitle }: QueryPlaceholderProps) {
  if (!query.isError) return <SkeletonList count={3} />;
  return (
    <ErrorMessage title={errorTitle} message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />
  );
}
