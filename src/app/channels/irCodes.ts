import type { Channel, Schemas } from "../../protocol/api/types";
import type { SwitchDirection } from "../dashboard/channelControls";

export type IrSlot = Schemas["IrSlot"];

export const IR_SLOTS: readonly IrSlot[] = ["on", "off", "toggle"];
export const IR_SLOT_LABELS: Record<IrSlot, string> = { on: "On", off: "Off", toggle: "Toggle" };

export function findIrCode({ irCodes }: Channel, slot: IrSlot): Schemas["IrCodeResponse"] | undefined {
  return irCodes.find((code) => code.slot === slot);
}

export function hasUsableIrCode({ irCodes }: Channel, direction: SwitchDirection): boolean {
  return irCodes.some(({ slot }) => slot === direction || slot === "toggle");
}

export function canSwitchBothWays(channel: Channel): boolean {
  return hasUsableIrCode(channel, "on") && hasUsableIrCode(channel, "off");
}

/** The server sends the Toggle code only for a direction that has no code of its own. */
export function usesToggleCode(channel: Channel): boolean {
  return findIrCode(channel, "toggle") !== undefined && channel.irCodes.length < IR_SLOTS.length;
}

/** The other half of an On and Off pair of which only one is learned. */
export function getSuggestedSlot(channel: Channel): IrSlot | undefined {
  if (channel.irCodes.length === 0 || canSwitchBothWays(channel)) return undefined;
  return hasUsableIrCode(channel, "on") ? "off" : "on";
}
