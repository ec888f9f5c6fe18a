import { MAX_RULE_COUNT } from "../../../src/app/alarmRules/ruleFormValues";
import type { Device } from "../../../src/protocol/api/types";
import { createTemperatureRule } from "../../support/alarmSetup";
import { createAccount, createDevice, getChannel, type TestUser } from "../../support/backend";
import { createIrEntry, starChannel, updateChannel } from "../../support/channelSetup";
import type { ModuleOptions } from "../../support/simulator";
import { signInSeededOwner } from "./signInSeededOwner";

export const LONG_DISPLAY_NAME = "Refrigeration maintenance, weekend shift";
export const LONG_DEVICE_NAME = "North warehouse blast freezer, loading 2";
export const LONG_CHANNEL_NAME = "Emergency compressor";

/** A device, and the account that opens it. */
export interface DeviceFixture {
  readonly account: Pick<TestUser, "credentials">;
  readonly device: Pick<Device, "name">;
}

export async function getSeededDevice(name = "Cold room 2"): Promise<DeviceFixture> {
  return { account: await signInSeededOwner(), device: { name } };
}

/** Creates an account whose device has the default channels and no rules. */
export async function createDefaultDevice(options: Parameters<typeof createDevice>[1] = {}) {
  const account = await createAccount();
  return { account, device: await createDevice(account, options) };
}

export async function createDeviceAtRuleLimit() {
  const { account, device } = await createDefaultDevice();
  for (let index = 0; index < MAX_RULE_COUNT; index++)
    await createTemperatureRule(account, device, { threshold: 40 + index });
  return { account, device };
}

/** Creates an account whose device has named outputs, a remote and favorites. */
export async function createColdRoom(options: ModuleOptions = {}) {
  const account = await createAccount();
  const device = await createDevice(account, { profile: "coldRoom", ...options });
  const relayTexts = [
    { name: "Compressor", onText: "Running", offText: "Stopped" },
    { name: "Defrost", onText: "Heating", offText: "Idle", confirmBeforeSwitching: true },
    { name: "Lights" },
  ];
  for (const [index, texts] of relayTexts.entries()) {
    await updateChannel(account, getChannel(device, "relay", index).id, texts);
  }
  await updateChannel(account, getChannel(device, "dac").id, { name: "Evaporator fan" });
  const irEntry = await createIrEntry(account, device.id, { name: "Dock cooler", linkedCtIndex: 1 }, ["on", "off"]);
  const favorites = (["relay", "dac", "temp", "hum", "voltIn"] as const).map((kind) => getChannel(device, kind));
  for (const { id } of [...favorites, irEntry]) await starChannel(account, id);
  return { account, device };
}

/** Creates an account whose device has every text at its length limit, and every channel starred. */
export async function createDeviceWithLongTexts() {
  const account = await createAccount({ displayName: LONG_DISPLAY_NAME });
  const device = await createDevice(account, {
    name: LONG_DEVICE_NAME,
    profile: "coldRoom",
    reportOverrides: { temp: -21.5 },
  });
  const texts = { name: LONG_CHANNEL_NAME, onText: "Recirculated", offText: "Disconnected" };
  const changesByKind = {
    relay: { ...texts, linkedCtIndex: 0 },
    voltIn: texts,
    adc: { unit: "litres/h", scaleMin: 0, scaleMax: 50_000 },
  };
  for (const { id, kind } of device.channels) {
    await updateChannel(account, id, { name: texts.name, ...changesByKind[kind as keyof typeof changesByKind] });
    await starChannel(account, id);
  }
  await createIrEntry(account, device.id, texts);
  return { account, device };
}
