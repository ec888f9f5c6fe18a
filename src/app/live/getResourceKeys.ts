import type { QueryKey } from "@tanstack/react-query";

import type { LiveEvents } from "../../protocol/api/types";
import { queryKeys } from "../query/queryKeys";

type Resource = Exclude<LiveEvents["invalidate"]["resource"], "all">;

/** Returns the keys of the queries that a change of `resource` makes stale. */
export function getResourceKeys(resource: Resource, deviceId: string): QueryKey[] {
  const keysByResource: Record<Resource, QueryKey[]> = {
    account: [queryKeys.currentUser],
    favorites: [queryKeys.favorites],
    invitations: [queryKeys.receivedInvitations],
    // History rows and alarms embed the names of their device and channel.
    device: [queryKeys.devices, queryKeys.device(deviceId), queryKeys.history(deviceId), queryKeys.alarms],
    alarms: [queryKeys.alarms],
    alarmRules: [queryKeys.alarmRules(deviceId)],
    history: [queryKeys.history(deviceId)],
    members: [queryKeys.members(deviceId), queryKeys.deviceInvitations(deviceId), queryKeys.ownedDevices],
  };
  // A newer server can name a resource that this version does not know.
  return keysByResource[resource] ?? [];
}
