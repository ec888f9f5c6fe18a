import type { Schemas } from "./types";

/** "networkFailure" means that no response arrived, so the request may or may not have taken effect. */
export type ApiErrorCode = Schemas["ErrorCode"] | "networkFailure";

interface ApiErrorDetails {
  readonly status?: number;
  readonly fieldErrors?: Schemas["ErrorResponse"]["fieldErrors"];
  readonly retryAfterSeconds?: number;
  readonly cause?: unknown;
}

export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly status: number | undefined;
  readonly fieldErrors: Schemas["ErrorResponse"]["fieldErrors"];
  readonly retryAfterSeconds: number | undefined;

  constructor(
    readonly code: ApiErrorCode,
    { status, fieldErrors = {}, retryAfterSeconds, cause }: ApiErrorDetails = {},
  ) {
    super(`API request failed with code ${code}`, { cause });
    this.status = status;
    this.fieldErrors = fieldErrors;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  /** True for a network failure or a 5xx response, after which the outcome of a write is unknown. */
  get isTransient(): boolean {
    return this.status === undefined || this.status >= 500;
  }
}

export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && error.isTransient;
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
