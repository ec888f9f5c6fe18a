import { useState } from "react";

import type { Schemas } from "../../protocol/api/types";
import type { FieldErrors } from "../forms/submitErrors";
import { validateCurrentPassword, validateOneTimeCode } from "./accountValidation";
import { CODE_ERROR_MESSAGES } from "./oneTimeCodes";
import { useAccount } from "./useAccount";

type ReauthenticationMethod = "password" | "code";
type ReauthenticationValues = Record<ReauthenticationMethod, string>;

/** What a form needs to require the password or a fresh one-time code. */
export interface Reauthentication {
  readonly method: ReauthenticationMethod;
  readonly setMethod: (method: ReauthenticationMethod) => void;
  readonly initialValues: ReauthenticationValues;
  readonly errorCodeMessages: typeof CODE_ERROR_MESSAGES | undefined;
  readonly validateValues: (values: ReauthenticationValues) => FieldErrors<ReauthenticationValues>;
  readonly buildRequest: (values: ReauthenticationValues) => Pick<Schemas["DeleteAccountRequest"], "password" | "code">;
}

export function useReauthentication(): Reauthentication {
  const { hasPassword } = useAccount();
  const [method, setMethod] = useState<ReauthenticationMethod>(hasPassword ? "password" : "code");
  return {
    method,
    setMethod,
    initialValues: { password: "", code: "" },
    errorCodeMessages: method === "code" ? CODE_ERROR_MESSAGES : undefined,
    validateValues: ({ password, code }) =>
      method === "code" ? { code: validateOneTimeCode(code) } : { password: validateCurrentPassword(password) },
    buildRequest: ({ password, code }) => (method === "code" ? { code } : { password }),
  };
}
