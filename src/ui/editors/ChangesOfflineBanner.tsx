import { useIsOffline } from "../../app/live/useIsOffline";
import { Banner } from "../components/Banner";

/** Explains disabled controls while the phone is offline, on a screen that shows no device state. */
export function ChangesOfflineBanner({
  message = "You can make changes once you’re back online.",
}: {
  readonly message?: string;
}) {
  if (!useIsOffline()) return null;
  return <Banner tone="warning" icon="wifi_off" title="No connection" message={message} />;
}
