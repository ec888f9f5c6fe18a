import type { Connection } from "../../../src/app/live/Connection";
import { DeviceStateCache, LIST_UPDATE_DELAY_MS } from "../../../src/app/live/DeviceStateCache";
import { createQueryClient } from "../../../src/app/query/createQueryClient";
import { queryKeys } from "../../../src/app/query/queryKeys";
import { Store } from "../../../src/app/services/Store";
import { buildDevice, buildDeviceStatus } from "../../support/factories";

jest.useFakeTimers();

function createCache() {
  const queryClient = createQueryClient({ recordError: jest.fn() });
  const connection = new Store<Connection>({ status: "live", earlierUpdateTimes: new Set() });
  return { queryClient, cache: new DeviceStateCache(queryClient, connection) };
}

function buildEvent({ deviceId = "device-1", revision = 2, temperature = 9 } = {}) {
  return { deviceId, status: buildDeviceStatus({ revision, temperature }), channelStates: [] };
}

it("updates only the event's device in the list", () => {
  const { queryClient, cache } = createCache();
  queryClient.setQueryData(queryKeys.devices, [buildDevice(), buildDevice({ id: "device-2", temperature: 4 })]);

  cache.addEvent(buildEvent());
  jest.advanceTimersByTime(LIST_UPDATE_DELAY_MS);

  expect(queryClient.getQueryData(queryKeys.devices)).toMatchObject([{ temperature: 9 }, { temperature: 4 }]);
});

it("updates the list once for simultaneous events of 200 devices", () => {
  const { queryClient, cache } = createCache();
  const devices = Array.from({ length: 200 }, (_, index) => buildDevice({ id: `device-${index}` }));
  queryClient.setQueryData(queryKeys.devices, devices);
  const onCacheUpdate = jest.fn();
  queryClient.getQueryCache().subscribe(onCacheUpdate);

  for (const { id } of devices) cache.addEvent(buildEvent({ deviceId: id }));
  jest.advanceTimersByTime(LIST_UPDATE_DELAY_MS);

  expect(onCacheUpdate).toHaveBeenCalledTimes(1);
});

it("merges a response with the newest of two reordered events", () => {
  const { cache } = createCache();

  cache.addEvent(buildEvent({ revision: 3, temperature: 9 }));
  cache.addEvent(buildEvent({ revision: 2, temperature: 6 }));

  expect(cache.mergeDevice(buildDevice({ revision: 1 })).temperature).toBe(9);
});

it("leaves an invalidated device due for a refetch", async () => {
  const { queryClient, cache } = createCache();
  queryClient.setQueryData(queryKeys.device("device-1"), buildDevice());
  await queryClient.invalidateQueries();

  cache.addEvent(buildEvent());

  expect(queryClient.getQueryState(queryKeys.device("device-1"))?.isInvalidated).toBe(true);
});
