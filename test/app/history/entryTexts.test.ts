import { formatEntryTexts } from "../../../src/app/history/entryTexts";
import type { Command, HistoryEntry } from "../../../src/protocol/api/types";
import { buildChannel, buildCommand, buildHistoryEntry, ROOM_TEMP } from "../../support/factories";

const COMPRESSOR = buildChannel({ name: "Compressor", onText: "Running", offText: "Stopped" });

function formatEntry(overrides: Partial<HistoryEntry>) {
  return formatEntryTexts(buildHistoryEntry(overrides), "user-1");
}

it.each([
  ["user-1", "Site manager", "You"],
  ["user-2", "Night shift", "Night shift"],
  ["user-3", "deleted user", "deleted user"],
  [null, "Guest", "Guest"],
])("names the user with id %p and name %p as %p", (userId, userName, expected) => {
  expect(formatEntry({ userId, userName }).subtitle).toBe(expected);
});

it.each<[Partial<Command>, string]>([
  [{ status: "pending" }, "Pending"],
  [{ status: "done" }, "Done"],
  [{ status: "timeout" }, "Timed out"],
  [{ status: "done", skipReason: "alreadyOn" }, "Already on"],
  [{ status: "done", skipReason: "alreadyOff" }, "Already off"],
  [{ status: "failed", error: "irStateUnchanged" }, "Failed: the appliance didn’t switch"],
])("formats the result of %j as %p", (overrides, expected) => {
  expect(formatEntry({ type: "command", command: buildCommand(overrides) }).subtitle).toBe(expected);
});

it.each<[string, HistoryEntry["channel"], Partial<Command>]>([
  ["Compressor: Stopped", COMPRESSOR, { value: 0 }],
  ["Fan: 65 %", buildChannel({ kind: "dac", name: "Fan", unit: "%" }), { type: "setAnalog", value: 65 }],
  ["Cooler: Learn a code", buildChannel({ kind: "ir", name: "Cooler" }), { type: "irLearn", value: null }],
  ["Connect to Wi-Fi “Plant”", null, { type: "config", connType: "ap", ssid: "Plant" }],
  ["Connect by mobile modem", null, { type: "config", connType: "modem" }],
])("formats the command title %p", (expected, channel, overrides) => {
  expect(formatEntry({ type: "command", channel, command: buildCommand(overrides) }).title).toBe(expected);
});

it("does not show a late ack as the command's result", () => {
  const texts = formatEntry({ type: "lateAck", channel: COMPRESSOR, command: buildCommand({ status: "timeout" }) });

  expect(texts).toEqual({ title: "Compressor: Running", subtitle: "The device answered late" });
});

it.each<[HistoryEntry["type"], string, HistoryEntry["details"]]>([
  ["alarmRaised", "Alarm raised at 8.4 °C", { value: 8.4 }],
  ["alarmAcknowledged", "Alarm acknowledged", {}],
  ["alarmNoteSaved", "Note: Door was open", { note: "Door was open" }],
  ["alarmNoteSaved", "Note removed", { note: null }],
  ["alarmCleared", "Back to normal after 12 min", { clearReason: "normal", durationSec: 750 }],
  ["alarmCleared", "Alarm ended: rule paused", { clearReason: "ruleShelved", durationSec: 750 }],
  ["ruleAdded", "Rule added", {}],
  ["ruleEdited", "Rule edited", {}],
  ["ruleEnabled", "Rule turned on", {}],
  ["ruleDisabled", "Rule turned off", {}],
  ["ruleShelved", "Rule paused until 16:05", { shelvedUntil: "2027-01-08T15:05:00Z" }],
  ["ruleResumed", "Rule resumed", {}],
  ["ruleDeleted", "Rule deleted", {}],
])("formats %s as the rule's terms and %p", (type, subtitle, details) => {
  const terms = { condition: "above", threshold: 8, unit: "°C" } as const;

  const texts = formatEntry({ type, channel: ROOM_TEMP, details: { ...terms, ...details } });

  expect(texts).toEqual({ title: "Room temp above 8 °C", subtitle });
});

it.each<[HistoryEntry["type"], string, HistoryEntry["details"]]>([
  ["alarmRaised", "Device offline", { alarmKind: "deviceOffline" }],
  ["deviceAdded", "Device added", {}],
  ["deviceRenamed", "Store renamed to Cold room 2", { oldName: "Store", newName: "Cold room 2" }],
  ["deviceOffline", "Went offline", {}],
  ["deviceOnline", "Back online", { durationSec: 0 }],
  ["deviceOnline", "Online", { durationSec: null }],
  ["channelAdded", "Compressor added", {}],
  ["channelEdited", "Compressor edited", {}],
  ["channelEdited", "Relay 2 renamed to Defrost", { oldName: "Relay 2", newName: "Defrost" }],
  ["channelDeleted", "Compressor deleted", {}],
  ["irCodeSaved", "Compressor: Toggle code saved", { slot: "toggle" }],
  ["irCodeRemoved", "Compressor: On code removed", { slot: "on" }],
  ["memberInvited", "Invitation sent", {}],
  ["memberJoined", "Joined as an operator", {}],
  ["memberLeft", "Left this device", {}],
  ["memberRemoved", "Removed Night shift", {}],
  ["ownershipTransferred", "Made Night shift the owner", {}],
])("formats the title of %s as %p", (type, expected, details) => {
  expect(formatEntry({ type, details, channel: COMPRESSOR, targetUserName: "Night shift" }).title).toBe(expected);
});

it("lists a changed state text", () => {
  const texts = formatEntry({ type: "channelEdited", details: { oldOnText: "On", newOnText: "Heating" } });

  expect(texts.subtitle).toBe("“On” is now “Heating”");
});

it("keeps an alarm's unit and precision after the channel is rescaled", () => {
  const channel = buildChannel({ kind: "adc", unit: "kPa", scaleMax: 1000 });
  const details = { condition: "above", threshold: 2, unit: "bar", value: 2.349 } as const;

  expect(formatEntry({ type: "alarmRaised", channel, details }).subtitle).toBe("Alarm raised at 2.35 bar");
});
