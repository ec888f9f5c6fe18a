import { useConfirmEmail } from "../../../app/account/accountMutations";
import { useRequestCode } from "../../../app/account/oneTimeCodes";
import { useAccount } from "../../../app/account/useAccount";
import { getErrorMessage } from "../../../app/errors/errorMessages";
import { Banner } from "../../components/Banner";
import { EmptyListMessage } from "../../components/EmptyListMessage";
import { FormContainer } from "../../components/FormContainer";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScreenLayout } from "../../components/ScreenLayout";
import { showToast } from "../../components/showToast";
import type { RootScreenProps } from "../../navigation/routes";
import { CodeVerificationForm } from "./CodeVerificationForm";

export function EmailConfirmScreen({ navigation }: RootScreenProps<"EmailConfirm">) {
  const { email } = useAccount();
  const requestCode = useRequestCode();
  const confirmEmail = useConfirmEmail();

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
            {requestCode.isError && <Banner tone="danger" icon="error" message={getErrorMessage(requestCode.error)} />}
            <EmptyListMessage
              icon="mark_email_unread"
              title="Get a code by e-mail"
              message={`We’ll send it to ${email}. Once you’ve entered it, you can accept invitations and get alarms there.`}
              action={{
                label: "Send code",
                icon: "send",
                busy: requestCode.isPending,
                onPress: () => requestCode.mutate(email),
              }}
            />
          </>
        )}
      </FormContainer>
    </ScreenLayout>
  );
}
