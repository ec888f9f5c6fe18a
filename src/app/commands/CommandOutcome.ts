import type { ApiError } from "../../protocol/api/ApiError";
import type { Command } from "../../protocol/api/types";

export type CommandOutcome = { readonly status: "done"; readonly command: Command } | CommandFailure;

export type CommandFailure =
  | { readonly status: "failed" | "timeout"; readonly command: Command }
  /** The server answered 4xx and created no command. */
  | { readonly status: "refused"; readonly error: ApiError }
  /** The request failed, and the server has no command with its id. */
  | { readonly status: "notSent" }
  /** The server gave no final status, so the command may or may not have run. */
  | { readonly status: "unconfirmed" };
