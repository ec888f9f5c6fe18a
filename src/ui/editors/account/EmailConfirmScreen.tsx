import { useConfirmEmail } from "../../../app/account/accountMutations";
import { useRequestCode } from "../../../app/account/oneTimeCodes";
import { useAccount } from "../../../app/account/useAccount";
import { useForm } from "../../../app/forms/useForm";
import { Banner } from "../../components/Banner";
import { FormContainer } from "../../components/FormContainer";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScreenLayout } from "../../components/ScreenLayout";
import { showToast } from "../../components/showToast";
import { SubmitButton } from "../../components/SubmitButton";
import type { RootScreenProps } from "../../navigation/routes";
import { CodeVerificationForm } from "./CodeVerificationForm";

export function EmailConfirmScreen({ navigation }: RootScreenProps<"EmailConfirm">) {
  const { email } = useAccount();
  const requestCode = useRequestCode();
  const confirmEmail = useConfirmEmail();
  const requestForm = useForm({ initialValues: {}, onSubmit: () => requestCode.mutateAsync(email) });

  function handleConfirmation(): void {
    navigation.goBack();
    showToast({ title: "E-mail confirmed", tone: "success" });
  }

  return (
    <ScreenLayout header={<ScreenHeader title="Confirm your e-mail" onBack={navigation.goBack} />}>
      <FormContainer>
        {requestCode.isSuccess ? (
          <CodeVerificationForm
            email={email}
            submitLabel="Confirm"
            onSubmit={(code) => confirmEmail.mutateAsync({ code }, { onSuccess: handleConfirmation })}
          />
        ) : (
          <>
            <Banner
              icon="mark_email_unread"
              title={email}
              message="We’ll send a 6-digit code to this address. Once it’s confirmed, you can accept invitations and get alarms by e-mail."
            />
            <SubmitButton form={requestForm} label="Send code" />
          </>
        )}
      </FormContainer>
    </ScreenLayout>
  );
}
