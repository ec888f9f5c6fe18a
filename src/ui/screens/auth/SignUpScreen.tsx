import { useRef } from "react";
import type { TextInput } from "react-native";

import {
  normalizeEmail,
  validateDisplayName,
  validateEmail,
  validateNewPassword,
} from "../../../app/account/accountValidation";
import { useSignUp } from "../../../app/account/signInMutations";
import { normalizeText } from "../../../app/forms/textInput";
import { useForm } from "../../../app/forms/useForm";
import { EmailField } from "../../components/EmailField";
import { FormContainer } from "../../components/FormContainer";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScreenLayout } from "../../components/ScreenLayout";
import { SubmitButton } from "../../components/SubmitButton";
import { DisplayNameField } from "../../editors/account/DisplayNameField";
import { NewPasswordField } from "../../editors/account/NewPasswordField";
import type { RootScreenProps } from "../../navigation/routes";
import { FooterPrompt } from "./FooterPrompt";

export function SignUpScreen({ navigation, route }: RootScreenProps<"SignUp">) {
  const signUp = useSignUp();
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { displayName: "", email: route.params?.email ?? "", password: "" },
    validate: ({ displayName, email, password }) => ({
      displayName: validateDisplayName(displayName),
      email: validateEmail(email),
      password: validateNewPassword(password),
    }),
    onSubmit: ({ displayName, email, password }) =>
      signUp.mutateAsync({ displayName: normalizeText(displayName), email: normalizeEmail(email), password }),
    fieldErrorMessages: { email: { duplicate: "This address already has an account. Sign in instead." } },
  });

  return (
    <ScreenLayout header={<ScreenHeader title="Create an account" onBack={navigation.goBack} />}>
      <FormContainer>
        <DisplayNameField
          {...form.getFieldProps("displayName")}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => emailRef.current?.focus()}
        />
        <EmailField
          {...form.getFieldProps("email")}
          ref={emailRef}
          hint="Alarms and invitations go to this address."
          textContentType="username"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <NewPasswordField
          {...form.getFieldProps("password")}
          ref={passwordRef}
          label="Password"
          onSubmitEditing={form.submit}
        />
        <SubmitButton form={form} label="Create account" />
        <FooterPrompt
          question="Already have an account?"
          label="Sign in"
          onPress={() => navigation.popTo("SignIn", { email: form.values.email })}
        />
      </FormContainer>
    </ScreenLayout>
  );
}
