import type { QueryState } from "@tanstack/react-query";

export type Connection =
  /** "connecting" lasts from a launch, resume or sign-in to the first success or failure. */
  | { readonly status: "connecting" | "offline" }
  /**
   * `earlierUpdateTimes` holds the `dataUpdatedAt` of every result that predates the connection. A comparison with the
   * time of the connection would be wrong after the phone's clock is set back.
   */
  | { readonly status: "live"; readonly earlierUpdateTimes: ReadonlySet<number> };

export type QueryOutcome = Pick<QueryState, "status" | "dataUpdatedAt">;

/** Whether a query's data arrived over `connection`. */
export function isFresh(connection: Connection, { status, dataUpdatedAt }: QueryOutcome): boolean {
  return connection.status === "live" && status === "success" && !connection.earlierUpdateTimes.has(dataUpdatedAt);
}
