import type { Channel, Schemas } from "../../src/protocol/api/types";
import { buildAlarmRule, buildChannel } from "./factories";
import { advanceTime, pressControl } from "./fakeTimerActions";
import { renderScreen, type ScreenOptions } from "./renderScreen";

const CT_CHANNEL = buildChannel({ id: "ct-1", kind: "ct", name: "Cooler load", unit: "A", state: { value: 0.52 } });

/** Stubs one enabled rule on the channel that `buildChannel` returns. */
export function buildRuleRoutes(condition: Schemas["AlarmCondition"], threshold: number | null = null) {
  const rule = buildAlarmRule({ channelId: "channel-1", condition, threshold });
  return { "GET /devices/.+/alarm-rules": () => ({ items: [rule] }) };
}

/** Opens the editor from the pencil of `channel`, on a device that also has a CT at 0.52 A. */
export async function openChannelEditor(channel: Channel, options: ScreenOptions = {}) {
  const view = await renderScreen("Dashboard", {
    ...options,
    device: { channels: [channel, CT_CHANNEL], ...options.device },
  });
  await pressControl("button", `Edit ${channel.name}`);
  await advanceTime();
  return view;
}
