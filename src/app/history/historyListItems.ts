import type { HistoryEntry } from "../../protocol/api/types";

export type HistoryListItem =
  | { readonly type: "day"; readonly key: string; readonly timestamp: string }
  | {
      readonly type: "entry";
      readonly key: string;
      readonly entry: HistoryEntry;
      readonly isFirst: boolean;
      readonly isLast: boolean;
    };

/** Puts a header before each local day of `entries`, which are sorted by time. */
export function groupEntriesByDay(entries: readonly HistoryEntry[]): HistoryListItem[] {
  const dayKeys = entries.map(getDayKey);
  return entries.flatMap((entry, index): HistoryListItem[] => {
    const isFirst = dayKeys[index] !== dayKeys[index - 1];
    const isLast = dayKeys[index] !== dayKeys[index + 1];
    const item = { type: "entry", key: String(entry.id), entry, isFirst, isLast } as const;
    return isFirst ? [{ type: "day", key: getDayKey(entry), timestamp: entry.createdAt }, item] : [item];
  });
}

function getDayKey({ createdAt }: HistoryEntry): string {
  return new Date(createdAt).toDateString();
}
