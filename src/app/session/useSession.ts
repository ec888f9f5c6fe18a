import { useServices } from "../services/ServicesProvider";
import { useStore } from "../services/Store";
import type { Session } from "./Session";

export function useSession(): Session {
  return useStore(useServices().sessionManager.session);
}
