import { groupEntriesByDay } from "../../../src/app/history/historyListItems";
import { buildHistoryEntry } from "../../support/factories";

function groupTimestamps(timestamps: string[]) {
  return groupEntriesByDay(timestamps.map((createdAt, id) => buildHistoryEntry({ id, createdAt })));
}

it("starts a group at local midnight", () => {
  const items = groupTimestamps(["2027-01-07T23:00:00Z", "2027-01-07T22:59:59Z"]);

  expect(items.map(({ type }) => type)).toEqual(["day", "entry", "day", "entry"]);
});

it("keeps a 25-hour day in one group", () => {
  expect(groupTimestamps(["2026-10-25T22:59:00Z", "2026-10-24T22:00:00Z"])).toMatchObject([
    { type: "day" },
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
  ]);
});
