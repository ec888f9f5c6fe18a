import { formatLastUpdated } from "../../app/format/deviceStatus";
import { useIsOffline } from "../../app/live/useIsOffline";
import { useCurrentTime } from "../../app/time/useCurrentTime";
import { Banner } from "../components/Banner";

interface OfflineBannerProps {
  /** The `dataUpdatedAt` of the query that the screen shows. */
  readonly lastUpdatedAt: number;
  readonly consequence?: string;
}

/** Renders only while the phone is offline and the screen shows cached data. */
export function OfflineBanner({ lastUpdatedAt, consequence = "This may be out of date." }: OfflineBannerProps) {
  const isOffline = useIsOffline();
  const now = useCurrentTime();
  if (!isOffline || lastUpdatedAt === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="wifi_off"
      title="No connection"
      message={`${formatLastUpdated(lastUpdatedAt, now)}. ${consequence}`}
    />
  );
}
