/** Where a non-fatal error was caught. It is a closed set, so that it cannot carry user content. */
export type ErrorSource = "render" | "query" | "mutation" | "form" | "storage" | "push" | "promise";

export interface CrashReporter {
  recordError(error: unknown, source: ErrorSource): void;
}
