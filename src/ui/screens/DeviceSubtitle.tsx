import { formatDeviceStatus, formatLastUpdated } from "../../app/format/deviceStatus";
import { useDeviceConnection } from "../../app/live/useConnection";
import { useCurrentTime } from "../../app/time/useCurrentTime";
import type { DeviceSummary } from "../../protocol/api/types";
import { OnlineStatus } from "../components/OnlineStatus";
import { Subtitle } from "../components/Subtitle";

export function DeviceSubtitle({ device }: { readonly device: DeviceSummary }) {
  const { status, isFresh, lastUpdatedAt } = useDeviceConnection(device.id);
  const now = useCurrentTime();

  if (isFresh) return <OnlineStatus online={device.online} label={formatDeviceStatus(device, now)} />;
  if (lastUpdatedAt > 0) return <Subtitle>{formatLastUpdated(lastUpdatedAt, now)}</Subtitle>;
  return <Subtitle>{status === "offline" ? "No connection" : "Connecting…"}</Subtitle>;
}
