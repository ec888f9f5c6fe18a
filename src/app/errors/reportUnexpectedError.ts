import { ApiError } from "../../protocol/api/ApiError";
import type { CrashReporter, ErrorSource } from "../../protocol/crash/CrashReporter";

/** A refusal or a lost connection is a normal outcome that the user sees. Any other error is a defect. */
export function reportUnexpectedError(crashReporter: CrashReporter, error: unknown, source: ErrorSource): void {
  if (!(error instanceof ApiError)) crashReporter.recordError(error, source);
}
