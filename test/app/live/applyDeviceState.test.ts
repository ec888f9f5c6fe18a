import { applyDeviceState } from "../../../src/app/live/applyDeviceState";
import type { ChannelState } from "../../../src/protocol/api/types";
import { buildChannel, buildDevice, buildDeviceStatus } from "../../support/factories";

const channel = buildChannel();
const device = buildDevice({ revision: 5, channels: [channel] });

function buildEvent(revision: number, state: Partial<ChannelState>) {
  return {
    deviceId: device.id,
    status: buildDeviceStatus({ revision }),
    channelStates: [{ ...channel.state, ...state }],
  };
}

it("applies a newer event", () => {
  const updatedDevice = applyDeviceState(device, buildEvent(6, { on: true }));

  expect(updatedDevice).toMatchObject({ revision: 6, channels: [{ state: { on: true } }] });
});

it("ignores an older event", () => {
  expect(applyDeviceState(device, buildEvent(4, { on: true }))).toBe(device);
});

it("ignores the event of another device", () => {
  expect(applyDeviceState(device, { ...buildEvent(6, { on: true }), deviceId: "device-2" })).toBe(device);
});

it("keeps the identity of a channel whose only change is updatedAt", () => {
  const updatedDevice = applyDeviceState(device, buildEvent(6, { updatedAt: "2027-01-08T14:33:00Z" }));

  expect(updatedDevice.channels[0]).toBe(channel);
});
