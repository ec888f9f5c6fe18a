import { QueryClient, QueryObserver } from "@tanstack/react-query";

import { FOLLOW_UP_DELAY_MS, queueRefresh } from "../../../src/app/query/queueRefresh";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [1, 1],
  [20, 2],
])("answers %i simultaneous calls with %i requests", async (callCount, expectedRequestCount) => {
  const queryClient = new QueryClient();
  const options = { queryKey: ["alarms"], queryFn: jest.fn(async () => []), initialData: [], staleTime: Infinity };
  new QueryObserver(queryClient, options).subscribe(() => undefined);

  for (let index = 0; index < callCount; index += 1) void queueRefresh(queryClient, options.queryKey);
  await jest.advanceTimersByTimeAsync(5 * FOLLOW_UP_DELAY_MS);

  expect(options.queryFn).toHaveBeenCalledTimes(expectedRequestCount);
});
