import type { Schemas } from "../../src/protocol/api/types";
import { registerCleanup } from "./cleanup";

export const STUB_API_URL = "http://api.invalid";

/** Returns a `Response`, or a body for a 200 response. Throwing is a network failure. */
export type RouteHandler = (request: Request) => unknown;

export function buildErrorResponse(status: number, code: Schemas["ErrorCode"]) {
  return new Response(JSON.stringify({ code, message: code, fieldErrors: {} }), { status });
}

/** Replaces `fetch` for one test. A key is a pattern such as "GET /commands/.+", and other requests get 404. */
export function stubApiRoutes(routes: Record<string, RouteHandler>) {
  const fetchSpy = jest.spyOn(globalThis, "fetch").mockImplementation(async (input) => {
    const request = input as Request;
    const route = `${request.method} ${new URL(request.url).pathname.replace("/api/v1", "")}`;
    const handler = Object.entries(routes).find(([pattern]) => new RegExp(`^${pattern}$`).test(route))?.[1];
    const result = handler ? await handler(request) : buildErrorResponse(404, "notFound");
    return result instanceof Response ? result : new Response(JSON.stringify(result));
  });
  registerCleanup(() => fetchSpy.mockRestore());
}

export function getSearchParams(request: Request) {
  return Object.fromEntries(new URL(request.url).searchParams);
}

export function failRequest() {
  return Promise.reject(new TypeError("Network request failed"));
}

export function withholdResponse() {
  return new Promise(() => undefined);
}

export function delayResponse(delayMs: number, body: unknown) {
  return new Promise((resolve) => setTimeout(resolve, delayMs, body));
}
