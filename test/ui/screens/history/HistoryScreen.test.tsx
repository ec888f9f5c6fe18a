import { FlashList } from "@shopify/flash-list";
import { act, fireEvent, screen } from "@testing-library/react-native";

import type { HistoryListItem } from "../../../../src/app/history/historyListItems";
import type { HistoryEntry } from "../../../../src/protocol/api/types";
import { buildChannel, buildCommand, buildHistoryEntry } from "../../../support/factories";
import { advanceTime, pressControl } from "../../../support/fakeTimerActions";
import { renderScreen } from "../../../support/renderScreen";
import { buildErrorResponse, getSearchParams, withholdResponse } from "../../../support/stubApiRoutes";

const PAGE_SIZE = 50;

function listIdsDescending(count: number) {
  return Array.from({ length: count }, (_, index) => count - index);
}

function buildEntry(id: number) {
  return buildHistoryEntry({ id, type: "memberRemoved", targetUserName: `member ${id}` });
}

/** Opens History over a server that pages `entries` by id. */
async function openHistory(entries: HistoryEntry[]) {
  const listEntries = jest.fn(({ cursor }: Record<string, string>): unknown => {
    const items = entries.filter(({ id }) => id < Number(cursor ?? Infinity));
    const nextCursor = items.length > PAGE_SIZE ? String(items[PAGE_SIZE - 1]?.id) : null;
    return { items: items.slice(0, PAGE_SIZE), nextCursor };
  });
  const app = await renderScreen("Device", {
    params: { screen: "History" },
    routes: { "GET /devices/.+/history": (request) => listEntries(getSearchParams(request)) },
  });

  async function addEntry() {
    entries.unshift(buildEntry(entries.length + 1));
    await app.liveChannel.emitEvent("invalidate", { resource: "history", deviceId: "device-1" });
    await waitForList();
  }

  return { ...app, listEntries, addEntry };
}

async function waitForList() {
  await advanceTime();
  // A request for a page starts in the render that follows the previous response.
  await advanceTime();
}

async function scrollTo(offset: number) {
  const size = { width: 400, height: 900 };
  const nativeEvent = { contentOffset: { x: 0, y: offset }, contentSize: size, layoutMeasurement: size };
  fireEvent.scroll(screen.getByLabelText("History entries"), { nativeEvent });
  await waitForList();
}

/** Includes the rows that the virtualized list has not mounted. */
function listLoadedIds() {
  const items: HistoryListItem[] = screen.UNSAFE_getByType(FlashList).props.data;
  return items.flatMap((item) => (item.type === "entry" ? [item.entry.id] : []));
}

it("groups entries under their local day", async () => {
  await openHistory([buildEntry(2), buildHistoryEntry({ createdAt: "2027-01-07T22:59:00Z" })]);

  const texts = screen.getAllByText(/^(Today|Yesterday|\d\d:\d\d)$/).map(({ props }) => props.children);

  expect(texts).toEqual(["Today", "14:05", "Yesterday", "23:59"]);
});

it("shows a command with the channel texts that were saved on this phone", async () => {
  const entry = buildHistoryEntry({ type: "command", channel: buildChannel(), command: buildCommand() });
  const { services } = await openHistory([entry]);

  await act(() =>
    services.localChannelTexts.saveTexts("channel-1", { name: "Heater", onText: "Heating", offText: "Off" }),
  );

  expect(screen.getByText("Heater: Heating")).toBeOnTheScreen();
});

it("shows a new entry live", async () => {
  const { addEntry } = await openHistory([buildEntry(1)]);

  await addEntry();

  expect(screen.getByText("Removed member 2")).toBeOnTheScreen();
});

it("keeps its entries with the time of the last update while the phone is offline", async () => {
  const { setConnection } = await openHistory([buildEntry(1)]);

  setConnection({ status: "offline" });

  expect(screen.getByText("Last updated 14:32. This may be out of date.")).toBeOnTheScreen();
  expect(screen.getByText("Removed member 1")).toBeOnTheScreen();
});

describe("paging", () => {
  it("neither repeats nor skips an entry while new ones arrive", async () => {
    const { addEntry } = await openHistory(listIdsDescending(120).map(buildEntry));

    for (const offset of [2100, 5100, 0]) {
      await addEntry();
      await scrollTo(offset);
    }

    expect(listLoadedIds()).toEqual(listIdsDescending(123));
  });

  it("leaves the rows unchanged while the user reads older entries", async () => {
    const { addEntry } = await openHistory(listIdsDescending(80).map(buildEntry));
    await scrollTo(2100);

    await addEntry();

    expect(listLoadedIds()).toEqual(listIdsDescending(80));
  });

  it("repeats a page request that a reconnect canceled", async () => {
    const { liveChannel, listEntries } = await openHistory(listIdsDescending(80).map(buildEntry));
    listEntries.mockImplementationOnce(withholdResponse);
    await scrollTo(2100);

    await liveChannel.disconnect();
    await liveChannel.reconnect();
    await waitForList();

    expect(listLoadedIds()).toHaveLength(80);
  });

  it("loads a failed page on Retry", async () => {
    const { listEntries } = await openHistory(listIdsDescending(80).map(buildEntry));
    listEntries.mockReturnValueOnce(buildErrorResponse(429, "rateLimited"));
    await scrollTo(2100);

    await pressControl("button", "Retry");

    expect(listLoadedIds()).toHaveLength(80);
  });
});

describe("filters", () => {
  async function filterByChannel() {
    await pressControl("button", "Channel: All channels");
    await pressControl("radio", "Relay 1");
  }

  it("requests the chosen channel", async () => {
    const { listEntries } = await openHistory([]);

    await filterByChannel();

    expect(listEntries).toHaveBeenLastCalledWith({ channelId: "channel-1" });
  });

  it.each([
    [23, "2026-03-28T23:00:00.000Z", "2026-03-29T22:00:00.000Z"],
    [25, "2026-10-24T22:00:00.000Z", "2026-10-25T23:00:00.000Z"],
  ])("requests all of a %d-hour day for Today", async (_hourCount, from, to) => {
    const { listEntries } = await openHistory([]);
    jest.setSystemTime(Date.parse(to) - 60_000);

    await pressControl("button", "Dates: Any date");
    await pressControl("radio", "Today");
    await pressControl("button", "Apply");
    await waitForList();

    expect(listEntries).toHaveBeenLastCalledWith({ from, to });
  });

  it("offers to clear a filter that matches nothing", async () => {
    await openHistory([]);
    await filterByChannel();

    await pressControl("button", "Show everything");

    expect(screen.getByRole("button", { name: "Channel: All channels" })).toBeOnTheScreen();
  });
});
