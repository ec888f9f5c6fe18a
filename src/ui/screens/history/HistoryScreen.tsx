import { useState } from "react";

import type { HistoryFilter } from "../../../app/history/useHistory";
import type { DeviceTabProps } from "../../navigation/routes";
import { HistoryFilterBar } from "./HistoryFilterBar";
import { HistoryList } from "./HistoryList";

export function HistoryScreen({ deviceId }: Pick<DeviceTabProps<"History">, "deviceId">) {
  const [filter, setFilter] = useState<HistoryFilter>({});
  return (
    <>
      <HistoryFilterBar deviceId={deviceId} filter={filter} onChange={setFilter} />
      {/* The key starts each filter's list at its top. */}
      <HistoryList
        key={JSON.stringify(filter)}
        deviceId={deviceId}
        filter={filter}
        onClearFilter={() => setFilter({})}
      />
    </>
  );
}
