import type { QueryClient } from "@tanstack/react-query";

import type { CrashReporter } from "../../protocol/crash/CrashReporter";
import type { KeyValueStorage } from "../../storage/KeyValueStorage";
import { storageKeys } from "../../storage/storageKeys";
import { StoredValue } from "../../storage/StoredValue";
import { subscribeToForeground } from "../lifecycle/subscribeToForeground";
import { type PersistedQuery, selectPersistedQueries } from "./persistedQueries";

/** Increment this when the shape of a persisted resource changes, so that older snapshots are discarded. */
const SNAPSHOT_VERSION = 1;
export const SAVE_DELAY_MS = 5_000;

interface Snapshot {
  readonly version: number;
  readonly userId: string;
  readonly queries: readonly PersistedQuery[];
}

/** Persists one user's query results. Mutations, whose variables can hold a password, are never persisted. */
export class OfflineCache {
  private readonly snapshot: StoredValue<Snapshot>;
  private readonly unsubscribeFunctions: (() => void)[] = [];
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
    await this.restoreSnapshot(userId).catch(this.reportError);
    this.stop();
    this.unsubscribeFunctions.push(
      this.queryClient.getQueryCache().subscribe(({ type }) => {
        if (type !== "updated" && type !== "removed") return;
        this.saveTimer ??= setTimeout(() => this.saveSnapshot(userId), SAVE_DELAY_MS);
      }),
      // Timers stop in the background, where the system can end the app.
      subscribeToForeground((isForeground) => {
        if (!isForeground && this.saveTimer !== undefined) this.saveSnapshot(userId);
      }),
    );
  }

  stop(): void {
    for (const unsubscribe of this.unsubscribeFunctions.splice(0)) unsubscribe();
    this.cancelSave();
  }

  /** Stops saving, and removes every result from memory and storage. */
  async clear(): Promise<void> {
    this.stop();
    this.queryClient.clear();
    await this.snapshot.remove().catch(this.reportError);
  }

  private async restoreSnapshot(userId: string): Promise<void> {
    const snapshot = await this.snapshot.read();
    if (snapshot?.version !== SNAPSHOT_VERSION || snapshot.userId !== userId) return;
    for (const { queryKey, data, updatedAt } of snapshot.queries) {
      // When Android recreates the activity, the results in memory remain, and are at least as new.
      if (this.queryClient.getQueryData(queryKey) !== undefined) continue;
      this.queryClient.setQueryData(queryKey, data, { updatedAt });
    }
  }

  private saveSnapshot(userId: string): void {
    this.cancelSave();
    const queries = selectPersistedQueries(this.queryClient);
    this.snapshot.write({ version: SNAPSHOT_VERSION, userId, queries }).catch(this.reportError);
  }

  private cancelSave(): void {
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
  }

  // The app works without its cache, so a storage failure is only reported.
  private readonly reportError = (error: unknown): void => {
    this.crashReporter.recordError(error, "storage");
  };
}
