import { cacheDeviceState } from "../../../src/app/live/cacheUpdates";
import { createQueryClient } from "../../../src/app/query/createQueryClient";
import { queryKeys } from "../../../src/app/query/queryKeys";
import { buildDevice, buildDeviceStatus } from "../../support/factories";

const event = { deviceId: "device-1", status: buildDeviceStatus({ revision: 2, temperature: 9 }), channelStates: [] };

it("updates only the event's device in the list", () => {
  const queryClient = createQueryClient({ recordError: jest.fn() });
  queryClient.setQueryData(queryKeys.devices, [buildDevice(), buildDevice({ id: "device-2", temperature: 4 })]);

  cacheDeviceState(queryClient, event);

  expect(queryClient.getQueryData(queryKeys.devices)).toMatchObject([{ temperature: 9 }, { temperature: 4 }]);
});

it("leaves an invalidated device due for a refetch", async () => {
  const queryClient = createQueryClient({ recordError: jest.fn() });
  queryClient.setQueryData(queryKeys.device("device-1"), buildDevice());
  await queryClient.invalidateQueries();

  cacheDeviceState(queryClient, event);

  expect(queryClient.getQueryState(queryKeys.device("device-1"))?.isInvalidated).toBe(true);
});
