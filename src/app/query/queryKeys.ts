/**
 * The key of every server resource. Append a query's parameters, as in `[...queryKeys.history(deviceId), filter]`:
 * live events and the offline cache match by prefix.
 */
export const queryKeys = {
  all: [],
  currentUser: ["currentUser"],
  ownedDevices: ["ownedDevices"],
  favorites: ["favorites"],
  receivedInvitations: ["receivedInvitations"],
  devices: ["devices"],
  alarms: ["alarms"],
  sparklines: ["sparklines"],
  device: (deviceId: string) => ["device", deviceId] as const,
  alarmRules: (deviceId: string) => ["alarmRules", deviceId] as const,
  history: (deviceId: string) => ["history", deviceId] as const,
  members: (deviceId: string) => ["members", deviceId] as const,
  deviceInvitations: (deviceId: string) => ["deviceInvitations", deviceId] as const,
  readings: (channelId: string) => ["readings", channelId] as const,
  command: (commandId: string) => ["command", commandId] as const,
  export: (exportId: string) => ["export", exportId] as const,
} as const;
