import { unwrapResponse } from "../../src/protocol/api/apiClient";
import type { Device, Schemas } from "../../src/protocol/api/types";
import { createAccount, createAlarmRule, createDevice, getChannel, type TestUser } from "./backend";

type RuleOverrides = Partial<Schemas["CreateAlarmRuleRequest"]>;

/** Adds the rule "Temperature above 8 °C", with no hold and no repeat by default. */
export function createTemperatureRule(owner: TestUser, device: Device, overrides: RuleOverrides = {}) {
  const channelId = getChannel(device, "temp").id;
  return createAlarmRule(owner, device.id, { channelId, condition: "above", threshold: 8, ...overrides });
}

/** Creates an account whose device reports 9 °C and has the active alarm "Temperature above 8 °C". */
export async function createActiveAlarm(overrides: RuleOverrides = {}) {
  const account = await createAccount();
  const device = await createDevice(account, { reportOverrides: { temp: 9 } });
  return { account, device, rule: await createTemperatureRule(account, device, overrides) };
}

export async function listAlarms({ api }: TestUser) {
  return (await unwrapResponse(api.GET("/api/v1/alarms"))).items;
}

export async function acknowledgeAlarm({ api }: TestUser, id: string) {
  await api.POST("/api/v1/alarms/{id}/acknowledge", { params: { path: { id } } });
}

export async function shelveRule({ api }: TestUser, id: string) {
  await api.PUT("/api/v1/alarm-rules/{id}/shelving", { params: { path: { id } }, body: { durationMin: 30 } });
}
