import { type ReactNode, useEffect, useEffectEvent } from "react";
import { View } from "react-native";

import { isSixDigitCode, validateOneTimeCode } from "../../../app/account/accountValidation";
import { CODE_ERROR_MESSAGES } from "../../../app/account/oneTimeCodes";
import { useForm } from "../../../app/forms/useForm";
import { CodeField } from "../../components/CodeField";
import { StrongText } from "../../components/StrongText";
import { SubmitButton } from "../../components/SubmitButton";
import { ThemedText } from "../../components/ThemedText";
import { ResendCodeLink } from "./ResendCodeLink";

interface CodeVerificationFormProps {
  /** The address to which a code has just been sent. */
  readonly email: string;
  readonly submitLabel: string;
  readonly disabled?: boolean;
  readonly onSubmit: (code: string) => Promise<unknown>;
  /** Further links, below the one that sends a new code. */
  readonly children?: ReactNode;
}

export function CodeVerificationForm({ email, submitLabel, disabled, onSubmit, children }: CodeVerificationFormProps) {
  const form = useForm({
    initialValues: { code: "" },
    validate: ({ code }) => ({ code: validateOneTimeCode(code) }),
    onSubmit: ({ code }) => onSubmit(code),
    errorCodeMessages: CODE_ERROR_MESSAGES,
  });

  // `form.submit` reads the rendered values, so the change handler of the last digit is too early to call it.
  const submitForm = useEffectEvent(form.submit);
  useEffect(() => {
    if (isSixDigitCode(form.values.code)) void submitForm();
  }, [form.values.code]);

  return (
    <>
      <ThemedText tone="secondary">
        We sent a code to <StrongText>{email}</StrongText>. It works for 10 minutes.
      </ThemedText>
      <CodeField label="Code" hint="Not there? Check your spam folder." autoFocus {...form.getFieldProps("code")} />
      <SubmitButton form={form} label={submitLabel} disabled={disabled} />
      <View>
        <ResendCodeLink email={email} onResend={() => form.setValue("code", "")} />
        {children}
      </View>
    </>
  );
}
