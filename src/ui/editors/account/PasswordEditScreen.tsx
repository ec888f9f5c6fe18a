import { useAccount } from "../../../app/account/useAccount";
import { usePasswordForm } from "../../../app/account/usePasswordForm";
import { useIsOffline } from "../../../app/live/useIsOffline";
import { Banner } from "../../components/Banner";
import { showToast } from "../../components/showToast";
import { SubmitButton } from "../../components/SubmitButton";
import type { RootScreenProps } from "../../navigation/routes";
import { EditorLayout } from "../EditorLayout";
import { NewPasswordField } from "./NewPasswordField";
import { ReauthenticationFields } from "./ReauthenticationFields";

export function PasswordEditScreen({ navigation, route }: RootScreenProps<"PasswordEdit">) {
  const isReset = route.params?.isReset ?? false;
  const { hasPassword } = useAccount();
  const isOffline = useIsOffline();
  const { form, reauthentication } = usePasswordForm(isReset, () => {
    navigation.goBack();
    showToast({ title: "Password saved", tone: "success" });
  });
  const headerTexts = isReset
    ? { title: "Reset password", subtitle: "Step 2 of 2" }
    : { title: hasPassword ? "Change password" : "Set a password" };

  return (
    <EditorLayout {...headerTexts} hasUnsavedChanges={form.hasUnsavedChanges}>
      <Banner message="Saving signs you out on your other phones. They get no alarms until you sign in again." />
      {reauthentication && <ReauthenticationFields reauthentication={reauthentication} form={form} />}
      <NewPasswordField {...form.getFieldProps("newPassword")} label="New password" onSubmitEditing={form.submit} />
      <SubmitButton form={form} label="Save password" disabled={isOffline} />
    </EditorLayout>
  );
}
