import type { Tone } from "../../../theme/colors";
import type { ChannelTileProps } from "./ChannelTileProps";

export function getValueTone({ channel: { state }, availability }: ChannelTileProps): Tone {
  if (availability !== "live") return "secondary";
  if (state.inAlarm) return "danger";
  return state.value === null ? "warning" : "default";
}
