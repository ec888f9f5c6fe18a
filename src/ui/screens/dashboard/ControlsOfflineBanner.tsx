import { OfflineBanner } from "../OfflineBanner";

export function ControlsOfflineBanner({ lastUpdatedAt }: { readonly lastUpdatedAt: number }) {
  return <OfflineBanner lastUpdatedAt={lastUpdatedAt} consequence="Controls are off until you’re back online." />;
}
