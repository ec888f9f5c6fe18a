import { getApps } from "@react-native-firebase/app";
import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";

import type { CrashReporter } from "./CrashReporter";
import { redactError } from "./redactError";

interface HermesRuntime {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, error: unknown): void;
  }): void;
}

/** Reports nothing in a build that has no Firebase configuration. */
export function createCrashlyticsReporter(): CrashReporter {
  if (getApps().length === 0) return { recordError: () => undefined };

  // getCrashlytics installs a global handler that would upload the message of an uncaught error.
  const crashlytics = getCrashlytics();
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));

  const reporter: CrashReporter = {
    recordError: (error, source) => recordError(crashlytics, redactError(error), source),
  };

  // Crashlytics tracks only the promise polyfill, which Hermes does not use.
  (globalThis as { HermesInternal?: HermesRuntime }).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => reporter.recordError(error, "promise"),
  });
  return reporter;
}
