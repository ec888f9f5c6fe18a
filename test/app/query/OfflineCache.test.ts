import type { QueryKey } from "@tanstack/react-query";

import { createQueryClient } from "../../../src/app/query/createQueryClient";
import { OfflineCache, SAVE_DELAY_MS } from "../../../src/app/query/OfflineCache";
import { queryKeys } from "../../../src/app/query/queryKeys";
import { setAppState } from "../../support/appState";
import { buildDevice } from "../../support/factories";
import { MemoryStorage } from "../../support/MemoryStorage";

const UPDATED_AT = 1_799_418_720_000;

jest.useFakeTimers();

async function startCache(storage: MemoryStorage, userId = "user-1") {
  const crashReporter = { recordError: jest.fn() };
  const queryClient = createQueryClient(crashReporter);
  const offlineCache = new OfflineCache(queryClient, storage, crashReporter);
  await offlineCache.start(userId);
  return { queryClient, offlineCache };
}

async function saveQuery(queryKey: QueryKey, data: unknown) {
  const storage = new MemoryStorage();
  const { queryClient } = await startCache(storage);
  queryClient.setQueryData(queryKey, data, { updatedAt: UPDATED_AT });
  jest.advanceTimersByTime(SAVE_DELAY_MS);
  return storage;
}

it("restores data with the time at which it arrived", async () => {
  const storage = await saveQuery(queryKeys.devices, [buildDevice()]);

  const { queryClient } = await startCache(storage);

  expect(queryClient.getQueryState(queryKeys.devices)).toMatchObject({
    data: [buildDevice()],
    dataUpdatedAt: UPDATED_AT,
  });
});

it("restores nothing for another user", async () => {
  const storage = await saveQuery(queryKeys.devices, [buildDevice()]);

  const { queryClient } = await startCache(storage, "user-2");

  expect(queryClient.getQueryData(queryKeys.devices)).toBeUndefined();
});

it("keeps newer data in memory when it is started again", async () => {
  const { queryClient, offlineCache } = await startCache(await saveQuery(queryKeys.devices, [buildDevice()]));
  queryClient.setQueryData(queryKeys.devices, [buildDevice({ temperature: 9 })]);
  await offlineCache.start("user-1");
  expect(queryClient.getQueryData(queryKeys.devices)).toMatchObject([{ temperature: 9 }]);
});

it("restores only the first page of a paged list", async () => {
  const storage = await saveQuery(queryKeys.alarms, { pages: ["first", "second"], pageParams: [null, "cursor"] });

  const { queryClient } = await startCache(storage);

  expect(queryClient.getQueryData(queryKeys.alarms)).toEqual({ pages: ["first"], pageParams: [null] });
});

it("does not store a command", async () => {
  const storage = await saveQuery(queryKeys.command("command-1"), { ssid: "Packhouse" });

  expect([...storage.items.values()].join()).not.toContain("Packhouse");
});

it("cancels a scheduled save when it is cleared", async () => {
  const storage = new MemoryStorage();
  const { queryClient, offlineCache } = await startCache(storage);
  queryClient.setQueryData(queryKeys.devices, [buildDevice()]);

  await offlineCache.clear();
  jest.advanceTimersByTime(SAVE_DELAY_MS);

  expect(storage.items.size).toBe(0);
});

it("saves at once when the app goes to the background", async () => {
  const storage = new MemoryStorage();
  (await startCache(storage)).queryClient.setQueryData(queryKeys.devices, [buildDevice()]);

  await setAppState("background");

  expect((await startCache(storage)).queryClient.getQueryData(queryKeys.devices)).toHaveLength(1);
});

describe("with 200 devices of 60 KB each", () => {
  async function saveManyDevices() {
    const storage = new MemoryStorage();
    const { queryClient } = await startCache(storage);
    queryClient.setQueryData(queryKeys.devices, [buildDevice()], { updatedAt: 1 });
    for (let index = 0; index < 200; index += 1) {
      queryClient.setQueryData(queryKeys.device(`device-${index}`), "냉".repeat(20_000), {
        updatedAt: UPDATED_AT + index,
      });
    }
    jest.advanceTimersByTime(SAVE_DELAY_MS);
    return storage;
  }

  it("stays below the 2 MB that Android can read back", async () => {
    const storage = await saveManyDevices();

    expect(Buffer.byteLength([...storage.items.values()].join())).toBeLessThan(2_000_000);
  });

  it.each([[queryKeys.devices], [queryKeys.device("device-199")]])("still restores %j", async (queryKey) => {
    const { queryClient } = await startCache(await saveManyDevices());

    expect(queryClient.getQueryData(queryKey)).toBeDefined();
  });
});
