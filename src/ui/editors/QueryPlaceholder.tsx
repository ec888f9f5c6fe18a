import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { getErrorMessage } from "../../app/errors/errorMessages";
import { ErrorMessage } from "../components/ErrorMessage";
import { SkeletonList } from "../components/SkeletonList";

interface QueryPlaceholderProps {
  readonly query: UseQueryResult;
  readonly errorTitle: string;
  readonly skeleton?: ReactNode;
}

/** The skeleton or the error of a query that has no data. */
export function QueryPlaceholder({ query, errorTitle, skeleton = <SkeletonList count={3} /> }: QueryPlaceholderProps) {
  if (!query.isError) return skeleton;
  return (
    <ErrorMessage title={errorTitle} message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />
  );
}
