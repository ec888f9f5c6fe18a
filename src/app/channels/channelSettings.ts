import type { Channel, ChannelKind, Device } from "../../protocol/api/types";

export const MAX_IR_ENTRY_COUNT = 10;

const TEXT_SETTING_NAMES = ["name", "onText", "offText"] as const;

const SETTING_NAMES_BY_KIND = {
  relay: [...TEXT_SETTING_NAMES, "linkedCtIndex", "confirmBeforeSwitching"],
  dac: ["name"],
  ir: [...TEXT_SETTING_NAMES, "linkedCtIndex", "ctThreshold"],
  voltIn: TEXT_SETTING_NAMES,
  adc: ["name", "unit", "scaleMin", "scaleMax"],
  ct: ["name"],
  temp: ["name"],
  hum: ["name"],
} as const satisfies Record<ChannelKind, readonly (keyof Channel)[]>;

export type SettingName = (typeof SETTING_NAMES_BY_KIND)[ChannelKind][number];
export type ChannelSettings = Pick<Channel, SettingName>;

export const NEW_IR_ENTRY_SETTINGS: ChannelSettings = {
  name: "",
  onText: "On",
  offText: "Off",
  unit: "",
  scaleMin: 0,
  scaleMax: 100,
  linkedCtIndex: null,
  ctThreshold: 0.1,
  confirmBeforeSwitching: false,
};

const KIND_LABELS: Record<ChannelKind, string> = {
  relay: "Relay",
  dac: "Analog output",
  ir: "IR remote",
  voltIn: "Voltage input",
  adc: "Analog input",
  ct: "Current sensor",
  temp: "Temperature sensor",
  hum: "Humidity sensor",
};

/** Only these are sent, so that a save keeps what another member has changed meanwhile. */
export function getChangedSettings(
  kind: ChannelKind,
  initialSettings: ChannelSettings,
  settings: ChannelSettings,
): Partial<ChannelSettings> {
  const changedNames = SETTING_NAMES_BY_KIND[kind].filter((name) => settings[name] !== initialSettings[name]);
  return Object.fromEntries(changedNames.map((name) => [name, settings[name]]));
}

/** The part of the module that a channel stands for, whatever its name: "Relay 1". */
export function formatHardwareLabel({ kind, index }: Pick<Channel, "kind" | "index">): string {
  const isNumbered = kind !== "ir" && kind !== "temp" && kind !== "hum";
  return isNumbered ? `${KIND_LABELS[kind]} ${index + 1}` : KIND_LABELS[kind];
}

export function listCtChannels({ channels }: Device): Channel[] {
  return channels.filter(({ kind }) => kind === "ct");
}
