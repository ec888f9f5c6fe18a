import type { CrashReporter } from "../../src/protocol/crash/CrashReporter";

export const consoleCrashReporter: CrashReporter = {
  recordError: (error, source) => console.error(`Non-fatal ${source} error:`, error),
};
