import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

import { createApiClient, unwrapResponse } from "../../../src/protocol/api/apiClient";
import { registerCleanup } from "../../support/cleanup";

async function fetchUser(
  handleRequest: RequestListener,
  { getToken = (): string => "token-1", onUnauthorized = jest.fn() } = {},
) {
  const server = createServer(handleRequest).listen(0, "127.0.0.1");
  registerCleanup(() => server.close().closeAllConnections());
  await once(server, "listening");
  const apiUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return unwrapResponse(createApiClient({ apiUrl, getToken, onUnauthorized }).GET("/api/v1/me"));
}

function createHandler(status: number, body: string, headers = {}): RequestListener {
  return (_request, response) => response.writeHead(status, headers).end(body);
}

it("sends the token as a bearer header", async () => {
  const body = await fetchUser((request, response) => response.end(JSON.stringify(request.headers.authorization)));

  expect(body).toBe("Bearer token-1");
});

it("rejects with the code and the Retry-After of a refusal", async () => {
  const call = fetchUser(createHandler(429, '{"code": "rateLimited"}', { "Retry-After": "90" }));

  await expect(call).rejects.toMatchObject({ code: "rateLimited", retryAfterSeconds: 90, isTransient: false });
});

it("reads a proxy's error page as an unavailable server", async () => {
  const call = fetchUser(createHandler(502, "<h1>Bad Gateway</h1>"));

  await expect(call).rejects.toMatchObject({ code: "serviceUnavailable", isTransient: true });
});

it("reads a captive portal's page as a network failure", async () => {
  await expect(fetchUser(createHandler(200, "<h1>Welcome</h1>"))).rejects.toMatchObject({ code: "networkFailure" });
});

it("reads a missing body as a network failure", async () => {
  await expect(fetchUser(createHandler(200, ""))).rejects.toMatchObject({ code: "networkFailure" });
});

it("reads a dropped connection as a network failure", async () => {
  await expect(fetchUser((request) => request.socket.destroy())).rejects.toMatchObject({ code: "networkFailure" });
});

it.each([
  ["unauthorized", 1],
  ["invalidCredentials", 0],
])("reports a 401 with the code %s as a refused token %d times", async (code, expectedCallCount) => {
  const onUnauthorized = jest.fn();

  await expect(fetchUser(createHandler(401, JSON.stringify({ code })), { onUnauthorized })).rejects.toThrow();

  expect(onUnauthorized).toHaveBeenCalledTimes(expectedCallCount);
});

it("ignores the refusal of a token that has been replaced since", async () => {
  const onUnauthorized = jest.fn();
  const getToken = jest.fn().mockReturnValueOnce("token-1").mockReturnValue("token-2");

  await expect(
    fetchUser(createHandler(401, '{"code": "unauthorized"}'), { getToken, onUnauthorized }),
  ).rejects.toThrow();

  expect(onUnauthorized).not.toHaveBeenCalled();
});
