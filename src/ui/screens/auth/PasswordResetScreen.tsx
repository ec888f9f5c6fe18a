import { useEffect } from "react";

import { useSession } from "../../../app/session/useSession";
import { Banner } from "../../components/Banner";
import { FormContainer } from "../../components/FormContainer";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScreenLayout } from "../../components/ScreenLayout";
import type { RootScreenProps } from "../../navigation/routes";
import { CodeSignInForm } from "./CodeSignInForm";

/** Its route exists in every session state, so the screen stays mounted through the sign-in and opens the next step. */
export function PasswordResetScreen({ navigation, route }: RootScreenProps<"PasswordReset">) {
  const isSignedIn = useSession().status === "signedIn";

  useEffect(() => {
    if (!isSignedIn) return;
    navigation.reset({ index: 1, routes: [{ name: "Home" }, { name: "PasswordEdit", params: { isReset: true } }] });
  }, [isSignedIn, navigation]);

  return (
    <ScreenLayout header={<ScreenHeader title="Reset password" subtitle="Step 1 of 2" onBack={navigation.goBack} />}>
      <FormContainer>
        <Banner icon="key" message="Sign in with a code from your e-mail, then choose a new password." />
        <CodeSignInForm initialEmail={route.params.email} submitLabel="Continue" />
      </FormContainer>
    </ScreenLayout>
  );
}
