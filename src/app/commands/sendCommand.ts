import { randomUUID } from "expo-crypto";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import { unwrapResponse } from "../../protocol/api/apiClient";
import type { Schemas } from "../../protocol/api/types";
import type { CommandOutcome } from "./CommandOutcome";
import { type CommandServices, CommandTracker } from "./CommandTracker";

export type CommandRequest = Omit<Schemas["CreateCommandRequest"], "id" | "issuedAt">;

/** Posts the command exactly once. Always resolves, at the latest shortly after the command's deadline. */
export async function sendCommand(
  services: CommandServices,
  deviceId: string,
  request: CommandRequest,
): Promise<CommandOutcome> {
  // The deadline counts from `issuedAt`, so a request that the network delays cannot run after its failure was shown.
  const issuedAt = new Date(services.serverClock.getLiveTime()).toISOString();
  const body = { ...request, id: randomUUID(), issuedAt };
  const outcome = await new Promise<CommandOutcome>((resolve) => {
    // Tracking starts first, because the live event can precede the response.
    const tracker = new CommandTracker(services, { id: body.id, type: body.type }, resolve);
    const call = services.api.POST("/api/v1/devices/{id}/commands", { params: { path: { id: deviceId } }, body });
    unwrapResponse(call).then(tracker.handleCommand, tracker.handleRequestError);
  });
  if (outcome.status === "done") void notificationAsync(NotificationFeedbackType.Success);
  return outcome;
}
