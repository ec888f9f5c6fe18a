import { unwrapResponse } from "../../src/protocol/api/apiClient";
import type { Schemas } from "../../src/protocol/api/types";
import type { TestUser } from "./backend";
import { IR_PAYLOADS, listModuleCommands, sendIrSignal } from "./simulator";
import { waitUntil } from "./waitUntil";

/** Adds an IR entry with the simulated appliance's code in each of `slots`. */
export async function createIrEntry(
  { api }: TestUser,
  deviceId: string,
  body: Schemas["CreateIrEntryRequest"],
  slots: readonly Schemas["IrSlot"][] = [],
) {
  const entry = await unwrapResponse(
    api.POST("/api/v1/devices/{id}/channels", { params: { path: { id: deviceId } }, body }),
  );
  for (const slot of slots) {
    await api.PUT("/api/v1/channels/{id}/ir-codes/{slot}", {
      params: { path: { id: entry.id, slot } },
      body: { payload: IR_PAYLOADS[slot] },
    });
  }
  return entry;
}

export async function updateChannel({ api }: TestUser, channelId: string, body: Schemas["UpdateChannelRequest"]) {
  await api.PATCH("/api/v1/channels/{id}", { params: { path: { id: channelId } }, body });
}

export async function starChannel({ api }: TestUser, channelId: string) {
  await api.PUT("/api/v1/me/favorites/{id}", { params: { path: { id: channelId } } });
}

/** Presses a button of the remote once the module has received its first `irLearn` command. */
export async function sendIrSignalWhenListening(serial: string, button: Schemas["IrSlot"]) {
  await waitUntil(async () => (await listModuleCommands(serial)).find(({ type }) => type === "irLearn"));
  await sendIrSignal(serial, button);
}
