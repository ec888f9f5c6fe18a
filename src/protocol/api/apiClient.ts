import createClient, { type Client } from "openapi-fetch";

import { ApiError } from "./ApiError";
import type { paths } from "./schema";
import type { Schemas } from "./types";

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  readonly apiUrl: string;
  readonly getToken?: () => string | undefined;
  /** Called when the server refuses the token that `getToken` still returns. */
  readonly onUnauthorized?: () => void;
}

/** Creates a client whose calls reject with an `ApiError` unless the status is 2xx. */
export function createApiClient({ apiUrl, getToken, onUnauthorized }: ApiClientOptions): ApiClient {
  const client = createClient<paths>({
    baseUrl: apiUrl,
    fetch: (request) => fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) }),
  });
  client.use({
    onRequest({ request }) {
      const token = getToken?.();
      if (token) request.headers.set("Authorization", `Bearer ${token}`);
    },
    // This must return nothing: on a phone, Expo's response is not an instance of Response.
    async onResponse({ request, response }) {
      if (response.ok) return;
      const error = await parseErrorResponse(response);
      const hasCurrentToken = request.headers.get("Authorization") === `Bearer ${getToken?.()}`;
      if (error.code === "unauthorized" && hasCurrentToken) onUnauthorized?.();
      throw error;
    },
    onError: ({ error }) => toApiError(error),
  });
  return client;
}

/** Resolves to the body of an `ApiClient` call. */
export async function unwrapResponse<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  try {
    const { data } = await call;
    // On Android, a connection that breaks after the headers yields an empty body and no error.
    if (data === undefined) throw new ApiError("networkFailure");
    return data;
  } catch (error) {
    // The client's middleware does not see a connection that breaks while the body is read.
    throw toApiError(error);
  }
}

function toApiError(error: unknown): ApiError {
  return error instanceof ApiError ? error : new ApiError("networkFailure", { cause: error });
}

async function parseErrorResponse(response: Response): Promise<ApiError> {
  // A proxy in front of the server answers with a body of its own.
  const body: Partial<Schemas["ErrorResponse"]> | null = await response.json().catch(() => null);
  return new ApiError(body?.code ?? "serviceUnavailable", {
    status: response.status,
    fieldErrors: body?.fieldErrors,
    retryAfterSeconds: Number(response.headers.get("Retry-After")) || undefined,
    cause: body?.message,
  });
}
