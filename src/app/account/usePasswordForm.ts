import { useState } from "react";

import { ApiError } from "../../protocol/api/ApiError";
import { type Form, useForm } from "../forms/useForm";
import { useChangePassword } from "./accountMutations";
import { validateNewPassword } from "./accountValidation";
import { type Reauthentication, useReauthentication } from "./useReauthentication";

interface PasswordForm {
  readonly form: Form<Reauthentication["initialValues"] & { newPassword: string }>;
  /** Null while a recent sign-in by one-time code replaces it. */
  readonly reauthentication: Reauthentication | null;
}

export function usePasswordForm(isReset: boolean, onSaved: () => void): PasswordForm {
  const changePassword = useChangePassword();
  const availableReauthentication = useReauthentication();
  const [isCodeSignInRecent, setIsCodeSignInRecent] = useState(isReset);
  const reauthentication = isCodeSignInRecent ? null : availableReauthentication;

  function handleError(error: Error): void {
    if (error instanceof ApiError && error.fieldErrors.password?.code === "required") setIsCodeSignInRecent(false);
  }

  const form = useForm({
    initialValues: { ...availableReauthentication.initialValues, newPassword: "" },
    validate: (values) => ({
      ...reauthentication?.validateValues(values),
      newPassword: validateNewPassword(values.newPassword),
    }),
    onSubmit: async (values) => {
      const body = { ...reauthentication?.buildRequest(values), newPassword: values.newPassword };
      await changePassword.mutateAsync(body, { onError: handleError, onSuccess: onSaved });
    },
    errorCodeMessages: reauthentication?.errorCodeMessages,
    fieldErrorMessages: { password: { required: "Your code has expired. Use a new code, or your current password." } },
  });
  return { form, reauthentication };
}
