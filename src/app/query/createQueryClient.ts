import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";

import { isTransientError } from "../../protocol/api/ApiError";
import type { CrashReporter } from "../../protocol/crash/CrashReporter";
import { reportUnexpectedError } from "../errors/reportUnexpectedError";
import { PERSISTED_RESOURCES } from "./persistedQueries";

const STALE_TIME_MS = 30_000;
const MAX_QUERY_RETRY_COUNT = 2;
const RETRY_DELAY_MS = 500;

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: (error) => reportUnexpectedError(crashReporter, error, "query") }),
    mutationCache: new MutationCache({ onError: (error) => reportUnexpectedError(crashReporter, error, "mutation") }),
    defaultOptions: {
      queries: {
        networkMode: "always",
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < MAX_QUERY_RETRY_COUNT && isTransientError(error),
        retryDelay: (failureCount) => RETRY_DELAY_MS * 2 ** failureCount,
        // The live connection refetches on resume.
        refetchOnWindowFocus: false,
      },
      mutations: {
        // The default mode pauses an offline mutation and replays it, which would switch equipment minutes later.
        networkMode: "always",
        retry: false,
        // Variables can hold a password, so a mutation leaves memory with its screen.
        gcTime: 0,
      },
    },
  });
  for (const resource of PERSISTED_RESOURCES) queryClient.setQueryDefaults([resource], { gcTime: Infinity });
  return queryClient;
}
