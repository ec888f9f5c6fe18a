import { useConnection } from "./useConnection";

export function useIsOffline(): boolean {
  return useConnection().status === "offline";
}
