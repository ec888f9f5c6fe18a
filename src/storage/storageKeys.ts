export const storageKeys = {
  accountCredentials: "farpanel.accountCredentials",
  guestCredentials: "farpanel.guestCredentials",
  pushToken: "farpanel.pushToken",
  pendingSignOuts: "farpanel.pendingSignOuts",
  offlineCache: "farpanel.offlineCache",
  localChannelTexts: "farpanel.localChannelTexts",
} as const;
