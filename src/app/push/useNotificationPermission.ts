import type { PushPermission } from "../../protocol/push/PushGateway";
import { useServices } from "../services/ServicesProvider";
import { useStore } from "../services/Store";
import type { PushRegistration } from "./PushRegistrar";

interface NotificationPermission {
  /** Null until the system has answered. It is checked again on every resume. */
  readonly permission: PushPermission | null;
  readonly registration: PushRegistration;
  readonly requestPermission: () => Promise<void>;
  readonly openSystemSettings: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { pushGateway, pushRegistrar } = useServices();
  return {
    permission: useStore(pushRegistrar.permission),
    registration: useStore(pushRegistrar.registration),
    requestPermission: () => pushRegistrar.requestPermission(),
    openSystemSettings: () => pushGateway.openSystemSettings(),
  };
}
