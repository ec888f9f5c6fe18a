import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useServices } from "../services/ServicesProvider";
import type { CommandOutcome } from "./CommandOutcome";
import { type CommandRequest, sendCommand } from "./sendCommand";

/** The mutation is pending until the command has ended. A failure is an outcome in `data`, never an error. */
export function useCommand(deviceId: string): UseMutationResult<CommandOutcome, Error, CommandRequest> {
  const services = useServices();
  return useMutation({ mutationFn: (request: CommandRequest) => sendCommand(services, deviceId, request) });
}
