import { normalizeEmail, validateEmail } from "../../../app/account/accountValidation";
import { useRequestCode } from "../../../app/account/oneTimeCodes";
import { useSignInWithCode } from "../../../app/account/signInMutations";
import { useForm } from "../../../app/forms/useForm";
import { EmailField } from "../../components/EmailField";
import { SubmitButton } from "../../components/SubmitButton";
import { TextLink } from "../../components/TextLink";
import { CodeVerificationForm } from "../../editors/account/CodeVerificationForm";

interface CodeSignInFormProps {
  readonly initialEmail: string;
  readonly submitLabel: string;
  readonly onEmailChange?: (email: string) => void;
}

/** Asks for the address, and then for the code that was sent to it. */
export function CodeSignInForm({ initialEmail, submitLabel, onEmailChange }: CodeSignInFormProps) {
  const requestCode = useRequestCode();
  const signIn = useSignInWithCode();
  const form = useForm({
    initialValues: { email: initialEmail },
    validate: ({ email }) => ({ email: validateEmail(email) }),
    onSubmit: ({ email }) => requestCode.mutateAsync(normalizeEmail(email)),
  });

  function handleEmailChange(email: string): void {
    form.setValue("email", email);
    onEmailChange?.(email);
  }

  if (requestCode.isSuccess) {
    const email = requestCode.variables;
    return (
      <CodeVerificationForm
        email={email}
        submitLabel={submitLabel}
        onSubmit={(code) => signIn.mutateAsync({ email, code })}
      >
        <TextLink label="Use another address" onPress={requestCode.reset} />
      </CodeVerificationForm>
    );
  }
  return (
    <>
      <EmailField
        {...form.getFieldProps("email")}
        hint="We’ll send a 6-digit code to this address."
        returnKeyType="send"
        onChangeText={handleEmailChange}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Send code" />
    </>
  );
}
