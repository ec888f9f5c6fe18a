import { fireEvent, screen } from "@testing-library/react-native";

import type { Channel, Schemas } from "../../src/protocol/api/types";
import { buildChannel } from "./factories";
import { advanceTime, type ChannelScreenOptions, pressControl, renderChannelScreens } from "./renderChannelScreens";

const CT_CHANNEL = buildChannel({ id: "ct-1", kind: "ct", name: "Cooler load", unit: "A", state: { value: 0.52 } });

export function buildCooler(slots: Schemas["IrSlot"][], overrides: Parameters<typeof buildChannel>[0] = {}) {
  const irCodes = slots.map((slot) => ({ slot, learnedAt: "2027-01-08T14:32:00Z" }));
  return buildChannel({ kind: "ir", name: "Cooler", onText: "Cooling", irCodes, ...overrides });
}

/** Stubs one enabled rule on the channel that `buildChannel` returns. */
export function buildRuleRoutes(condition: Schemas["AlarmCondition"], threshold: number | null = null) {
  const rule = { id: "rule-1", channelId: "channel-1", condition, threshold, enabled: true };
  return { "GET /devices/.+/alarm-rules": () => ({ items: [rule] }) };
}

/** Opens the editor from the pencil of `channel`, on a device that also has a CT at 0.52 A. */
export async function openChannelEditor(channel: Channel, options: ChannelScreenOptions = {}) {
  const view = await renderChannelScreens({
    ...options,
    device: { channels: [channel, CT_CHANNEL], ...options.device },
  });
  await pressControl("button", `Edit ${channel.name}`);
  await advanceTime();
  return view;
}

export function typeIntoField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
