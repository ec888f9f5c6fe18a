import { formatLastUpdated } from "../../app/format/deviceStatus";
import { useConnection } from "../../app/live/useConnection";
import { useCurrentTime } from "../../app/time/useCurrentTime";
import { Banner } from "../components/Banner";

interface OfflineBannerProps {
  /** The `dataUpdatedAt` of the query that the screen shows. */
  readonly lastUpdatedAt: number;
  readonly consequence?: string;
}

/** Renders only while the phone is offline and the screen shows cached data. */
export function OfflineBanner({ lastUpdatedAt, consequence = "This may be out of date." }: OfflineBannerProps) {
  const { status } = useConnection();
  const now = useCurrentTime();
  if (status !== "offline" || lastUpdatedAt === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="wifi_off"
      title="No connection"
      message={`${formatLastUpdated(lastUpdatedAt, now)}. ${consequence}`}
    />
  );
}
