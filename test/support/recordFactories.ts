import type { HistoryEntry, Schemas } from "../../src/protocol/api/types";

export function buildHistoryEntry(overrides: Partial<HistoryEntry> = {}): HistoryEntry {
  return {
    id: 1,
    createdAt: "2027-01-08T14:05:00+01:00",
    type: "deviceAdded",
    userId: null,
    userName: null,
    targetUserName: null,
    channel: null,
    command: null,
    details: {},
    ...overrides,
  };
}

export function buildReading(startedAt: string, overrides: Partial<Schemas["ReadingResponse"]> = {}) {
  return { startedAt, minimum: 2, average: 4, maximum: 6, unit: "°C", ...overrides };
}

/** The newest reading serves as the summary. */
export function buildReadingList(items: Schemas["ReadingResponse"][]): Schemas["ReadingListResponse"] {
  return { items, summary: items.at(-1) ?? null, intervalSec: 1800, nextCursor: null };
}

export function buildExportJob(overrides: Partial<Schemas["ExportResponse"]> = {}): Schemas["ExportResponse"] {
  return {
    id: "export-1",
    deviceId: "device-1",
    kind: "readings",
    status: "pending",
    progress: 0,
    rowCount: 0,
    fileName: "Cold room 2 readings.csv",
    downloadUrl: null,
    expiresAt: "2027-01-09T14:32:00Z",
    ...overrides,
  };
}
