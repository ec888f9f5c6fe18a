import type { PushPermission } from "../../protocol/push/PushGateway";
import type { PushRegistration } from "../push/PushRegistrar";

export type NotificationStatus = "checking" | "unavailable" | "denied" | "undetermined" | "unregistered" | "active";

/** "active" requires both the permission and a push token that the server has accepted. */
export function getNotificationStatus(
  permission: PushPermission | null,
  registrationStatus: PushRegistration["status"],
): NotificationStatus {
  if (registrationStatus === "unavailable") return "unavailable";
  if (permission !== "granted") return permission ?? "checking";
  return registrationStatus === "registered" ? "active" : "unregistered";
}
