import { useRef } from "react";
import type { TextInput } from "react-native";

import { normalizeEmail, validateCurrentPassword, validateEmail } from "../../../app/account/accountValidation";
import { useSignInWithPassword } from "../../../app/account/signInMutations";
import { useForm } from "../../../app/forms/useForm";
import { EmailField } from "../../components/EmailField";
import { PasswordField } from "../../components/PasswordField";
import { SubmitButton } from "../../components/SubmitButton";

interface PasswordSignInFormProps {
  readonly initialEmail: string;
  readonly onEmailChange: (email: string) => void;
}

export function PasswordSignInForm({ initialEmail, onEmailChange }: PasswordSignInFormProps) {
  const signIn = useSignInWithPassword();
  const passwordRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { email: initialEmail, password: "" },
    validate: ({ email, password }) => ({ email: validateEmail(email), password: validateCurrentPassword(password) }),
    onSubmit: ({ email, password }) => signIn.mutateAsync({ email: normalizeEmail(email), password }),
    errorCodeFields: { invalidCredentials: "password" },
  });

  function handleEmailChange(email: string): void {
    form.setValue("email", email);
    onEmailChange(email);
  }

  return (
    <>
      <EmailField
        {...form.getFieldProps("email")}
        textContentType="username"
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={handleEmailChange}
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        {...form.getFieldProps("password")}
        ref={passwordRef}
        label="Password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Sign in" />
    </>
  );
}
