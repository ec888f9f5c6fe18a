import { countCodePoints } from "../../../../app/forms/textInput";
import type { Channel } from "../../../../protocol/api/types";
import type { Tone } from "../../../theme/colors";
import type { ChannelTileProps } from "./ChannelTileProps";

const MAX_SHORT_STATE_TEXT_LENGTH = 9;

export function getValueTone({ channel: { state }, availability }: ChannelTileProps): Tone {
  if (availability !== "live") return "secondary";
  if (state.inAlarm) return "danger";
  return state.value === null ? "warning" : "default";
}

/** A long state text needs smaller type to fit a tile. Both texts count, so that switching does not resize the tile. */
export function hasLongStateText({ onText, offText }: Channel): boolean {
  return Math.max(countCodePoints(onText), countCodePoints(offText)) > MAX_SHORT_STATE_TEXT_LENGTH;
}
