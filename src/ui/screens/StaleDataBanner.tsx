import type { UseQueryResult } from "@tanstack/react-query";

import { getErrorMessage } from "../../app/errors/errorMessages";
import { useIsOffline } from "../../app/live/useIsOffline";
import { Banner } from "../components/Banner";
import { OfflineBanner } from "./OfflineBanner";

/** Renders while the data of `query` is shown but cannot be updated. */
export function StaleDataBanner({ query }: { readonly query: UseQueryResult }) {
  const isOffline = useIsOffline();
  if (isOffline) return <OfflineBanner lastUpdatedAt={query.dataUpdatedAt} />;
  if (!query.isRefetchError) return null;
  const action = { label: "Retry", busy: query.isFetching, onPress: () => void query.refetch() };
  return <Banner tone="warning" title="Couldn’t update" message={getErrorMessage(query.error)} action={action} />;
}
