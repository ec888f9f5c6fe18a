import type { ChannelKind } from "../../../protocol/api/types";
import type { IconName } from "../../theme/icons";

export const CHANNEL_ICONS: Record<ChannelKind, IconName> = {
  temp: "thermostat",
  hum: "water_drop",
  ct: "bolt",
  adc: "speed",
  voltIn: "sensors",
  relay: "power_settings_new",
  ir: "settings_remote",
  dac: "tune",
};
