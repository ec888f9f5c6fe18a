import { QueryClient, QueryObserver } from "@tanstack/react-query";

import { cacheSavedData, FOLLOW_UP_DELAY_MS, refreshQueries } from "../../../src/app/query/refreshQueries";
import { delayResponse } from "../../support/stubApiRoutes";

const QUERY_KEY = ["alarms"];
const RESPONSE_DELAY_MS = 1000;
const SETTLING_TIME_MS = 5 * (RESPONSE_DELAY_MS + FOLLOW_UP_DELAY_MS);

jest.useFakeTimers();

function observeQuery() {
  const queryClient = new QueryClient();
  const getServerValue = jest.fn(() => "old");
  const queryFn = () => delayResponse(RESPONSE_DELAY_MS, getServerValue());
  const options = { queryKey: QUERY_KEY, queryFn, initialData: "old", staleTime: Infinity };
  new QueryObserver(queryClient, options).subscribe(() => undefined);
  return { queryClient, getServerValue };
}

it.each([
  [1, 1],
  [20, 2],
])("coalesces %i simultaneous calls into %i requests", async (callCount, expectedRequestCount) => {
  const { queryClient, getServerValue } = observeQuery();

  for (let index = 0; index < callCount; index += 1) void refreshQueries(queryClient, QUERY_KEY);
  await jest.advanceTimersByTimeAsync(SETTLING_TIME_MS);

  expect(getServerValue).toHaveBeenCalledTimes(expectedRequestCount);
});

it("resolves only after a response that includes the change", async () => {
  const { queryClient, getServerValue } = observeQuery();
  void refreshQueries(queryClient, QUERY_KEY);
  getServerValue.mockReturnValue("new");

  const data = refreshQueries(queryClient, QUERY_KEY).then(() => queryClient.getQueryData(QUERY_KEY));
  await jest.advanceTimersByTimeAsync(SETTLING_TIME_MS);

  expect(await data).toBe("new");
});

it("keeps saved data when a response that predates the save arrives", async () => {
  const { queryClient, getServerValue } = observeQuery();
  void refreshQueries(queryClient, QUERY_KEY);
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS - 1);
  getServerValue.mockReturnValue("new");

  await cacheSavedData(queryClient, QUERY_KEY, () => queryClient.setQueryData(QUERY_KEY, "new"));
  await jest.advanceTimersByTimeAsync(1);

  expect(queryClient.getQueryData(QUERY_KEY)).toBe("new");
});
