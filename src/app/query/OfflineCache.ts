import type { InfiniteData, Query, QueryClient, QueryKey } from "@tanstack/react-query";

import { hasErrorCode } from "../../protocol/api/ApiError";
import type { CrashReporter } from "../../protocol/crash/CrashReporter";
import type { KeyValueStorage } from "../../storage/KeyValueStorage";
import { storageKeys } from "../../storage/storageKeys";
import { StoredValue } from "../../storage/StoredValue";
import { PERSISTED_RESOURCES } from "./queryKeys";

/** Increment this when the shape of a persisted resource changes, so that older snapshots are discarded. */
const SNAPSHOT_VERSION = 1;
export const SAVE_DELAY_MS = 2_000;

interface Snapshot {
  readonly version: number;
  readonly userId: string;
  readonly queries: readonly { queryKey: QueryKey; data: unknown; updatedAt: number }[];
}

/** Persists one user's query results. Mutations, whose variables can hold a password, are never persisted. */
export class OfflineCache {
  private readonly snapshot: StoredValue<Snapshot>;
  private unsubscribe: (() => void) | undefined;
  private saveTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly queryClient: QueryClient,
    storage: KeyValueStorage,
    private readonly crashReporter: CrashReporter,
  ) {
    this.snapshot = new StoredValue(storage, storageKeys.offlineCache);
  }

  /** Loads the snapshot if it belongs to `userId`, and saves changes from then on. */
  async start(userId: string): Promise<void> {
    const snapshot = await this.snapshot.read().catch(this.reportError);
    if (snapshot?.version === SNAPSHOT_VERSION && snapshot.userId === userId) {
      for (const { queryKey, data, updatedAt } of snapshot.queries) {
        this.queryClient.setQueryData(queryKey, data, { updatedAt });
      }
    }
    this.stop();
    this.unsubscribe = this.queryClient.getQueryCache().subscribe(({ type }) => {
      if (type === "updated" || type === "removed")
        this.saveTimer ??= setTimeout(() => this.saveSnapshot(userId), SAVE_DELAY_MS);
    });
  }

  stop(): void {
    this.unsubscribe?.();
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
  }

  /** Stops saving, and removes every result from memory and storage. */
  async clear(): Promise<void> {
    this.stop();
    this.queryClient.clear();
    await this.snapshot.remove().catch(this.reportError);
  }

  private saveSnapshot(userId: string): void {
    this.saveTimer = undefined;
    const queries = this.queryClient
      .getQueryCache()
      .findAll({ predicate: isPersisted })
      .map(({ queryKey, state }) => ({ queryKey, data: keepFirstPage(state.data), updatedAt: state.dataUpdatedAt }));
    this.snapshot.write({ version: SNAPSHOT_VERSION, userId, queries }).catch(this.reportError);
  }

  // The app works without its cache, so a storage failure is only reported.
  private readonly reportError = (error: unknown): null => {
    this.crashReporter.recordError(error, "storage");
    return null;
  };
}

function isPersisted({ queryKey, state }: Query): boolean {
  return (
    PERSISTED_RESOURCES.includes(queryKey[0]) && state.data !== undefined && !hasErrorCode(state.error, "notFound")
  );
}

// Android cannot read back an AsyncStorage value of more than 2 MB.
function keepFirstPage(data: unknown): unknown {
  return isPaged(data) ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}
