import { ApiError, type ApiErrorCode } from "../../protocol/api/ApiError";
import type { Schemas } from "../../protocol/api/types";
import { getErrorMessage, getFieldErrorMessage } from "../errors/errorMessages";

export type FieldErrors<Values> = { [Name in keyof Values]?: string };

export interface FormErrors<Values> {
  readonly fieldErrors: FieldErrors<Values>;
  /** A failure that belongs to no field. */
  readonly formError?: string;
}

export interface SubmitErrorOptions<Values> {
  /** The field under which an API error other than a 422 appears. */
  readonly errorCodeFields?: { readonly [Code in ApiErrorCode]?: keyof Values };
  /** Replaces the default wording of an API error other than a 422. */
  readonly errorCodeMessages?: { readonly [Code in ApiErrorCode]?: string };
  /** Replaces the default wording of a 422. */
  readonly fieldErrorMessages?: {
    readonly [Name in keyof Values]?: Partial<Record<Schemas["FieldErrorCode"], string>>;
  };
}

/** Assigns a failed submit to the form's fields, whose names must be those of the request. */
export function getSubmitErrors<Values extends object>(
  error: unknown,
  values: Values,
  { errorCodeFields, errorCodeMessages, fieldErrorMessages }: SubmitErrorOptions<NoInfer<Values>> = {},
): FormErrors<Values> {
  if (!(error instanceof ApiError)) return { fieldErrors: {}, formError: getErrorMessage(error) };

  const message = errorCodeMessages?.[error.code] ?? getErrorMessage(error);
  const fieldErrors: FieldErrors<Values> = {};
  for (const name in values) {
    const code = error.fieldErrors[name]?.code;
    if (code) fieldErrors[name] = fieldErrorMessages?.[name]?.[code] ?? getFieldErrorMessage(name, code);
    if (errorCodeFields?.[error.code] === name) fieldErrors[name] = message;
  }
  return Object.keys(fieldErrors).length > 0 ? { fieldErrors } : { fieldErrors, formError: message };
}
