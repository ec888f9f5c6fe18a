import { skipToken, useQuery } from "@tanstack/react-query";

import { unwrapResponse } from "../../protocol/api/apiClient";
import type { Command } from "../../protocol/api/types";
import type { CommandOutcome } from "../commands/CommandOutcome";
import { queryKeys } from "../query/queryKeys";
import { useServices } from "../services/ServicesProvider";

const POLL_INTERVAL_MS = 1000;

export type WifiProgress =
  | { readonly status: "loading" }
  /** `startedAt` is on the phone's clock. `command` is set unless the form itself shows what was sent. */
  | { readonly status: "pending"; readonly startedAt: number; readonly command?: Command }
  | CommandOutcome;

/** Polls a `config` command that an earlier screen or another phone sent, until it has ended. */
export function useFollowedWifiCommand(id: string | null): WifiProgress | undefined {
  const { api, serverClock } = useServices();
  const { data: command, isError } = useQuery({
    queryKey: queryKeys.command(id ?? ""),
    queryFn: id ? () => unwrapResponse(api.GET("/api/v1/commands/{id}", { params: { path: { id } } })) : skipToken,
    refetchInterval: ({ state }) => state.data?.status === "pending" && POLL_INTERVAL_MS,
  });

  if (!id) return undefined;
  if (command && command.status !== "pending") return { status: command.status, command };
  if (isError) return { status: "unconfirmed" };
  if (!command) return { status: "loading" };
  return { status: "pending", startedAt: Date.parse(command.createdAt) - serverClock.phoneOffsetMs.get(), command };
}
