import type { UseQueryResult } from "@tanstack/react-query";

import { getErrorMessage } from "../../../app/errors/errorMessages";
import { Banner } from "../../components/Banner";

/** Explains why controls are off while the phone is not known to be offline. */
export function UpdatingBanner({ deviceQuery }: { readonly deviceQuery: UseQueryResult }) {
  const { error, isFetching, refetch } = deviceQuery;
  if (!error || isFetching) return <Banner icon="sync" message="Getting the latest state…" />;
  return (
    <Banner
      tone="warning"
      icon="sync_problem"
      title="Couldn’t update"
      message={getErrorMessage(error)}
      action={{ label: "Retry", onPress: () => void refetch() }}
    />
  );
}
