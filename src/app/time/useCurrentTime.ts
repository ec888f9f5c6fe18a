import { useServices } from "../services/ServicesProvider";
import { useStore } from "../services/Store";
import { usePhoneTime } from "./usePhoneTime";

/** Returns epoch milliseconds on the server's clock, which is the clock of every timestamp in a response. */
export function useCurrentTime(): number {
  return usePhoneTime() + useStore(useServices().serverClock.phoneOffsetMs);
}
