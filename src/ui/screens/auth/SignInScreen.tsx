import { useState } from "react";

import { ChoiceChips, type ChoiceOption } from "../../components/ChoiceChips";
import { FormContainer } from "../../components/FormContainer";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScreenLayout } from "../../components/ScreenLayout";
import { TextLink } from "../../components/TextLink";
import type { RootScreenProps } from "../../navigation/routes";
import { CodeSignInForm } from "./CodeSignInForm";
import { FooterPrompt } from "./FooterPrompt";
import { PasswordSignInForm } from "./PasswordSignInForm";

type SignInMethod = "password" | "code";

const METHOD_OPTIONS: ChoiceOption<SignInMethod>[] = [
  { value: "password", label: "Password" },
  { value: "code", label: "One-time code" },
];

export function SignInScreen(screenProps: RootScreenProps<"SignIn">) {
  // The key resets the forms when Sign up returns with another address.
  return <SignInForms key={screenProps.route.params?.email} {...screenProps} />;
}

function SignInForms({ navigation, route }: RootScreenProps<"SignIn">) {
  const [method, setMethod] = useState<SignInMethod>("password");
  const [email, setEmail] = useState(route.params?.email ?? "");

  return (
    <ScreenLayout header={<ScreenHeader title="Sign in" onBack={navigation.goBack} />}>
      <FormContainer>
        <ChoiceChips label="Sign in with" hideLabel options={METHOD_OPTIONS} value={method} onChange={setMethod} />
        {method === "password" ? (
          <>
            <PasswordSignInForm initialEmail={email} onEmailChange={setEmail} />
            <TextLink label="Forgot your password?" onPress={() => navigation.navigate("PasswordReset", { email })} />
          </>
        ) : (
          <CodeSignInForm initialEmail={email} onEmailChange={setEmail} submitLabel="Sign in" />
        )}
        <FooterPrompt
          question="New here?"
          label="Create an account"
          onPress={() => navigation.navigate("SignUp", { email })}
        />
      </FormContainer>
    </ScreenLayout>
  );
}
