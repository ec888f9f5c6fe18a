import { useConfirmEmail } from "../../../app/account/accountMutations";
import { useRequestCode } from "../../../app/account/oneTimeCodes";
import { useAccount } from "../../../app/account/useAccount";
import { getErrorMessage } from "../../../app/errors/errorMessages";
import { useIsOffline } from "../../../app/live/useIsOffline";
import { Banner } from "../../components/Banner";
import { EmptyListMessage } from "../../components/EmptyListMessage";
import { showToast } from "../../components/showToast";
import type { RootScreenProps } from "../../navigation/routes";
import { EditorLayout } from "../EditorLayout";
import { CodeVerificationForm } from "./CodeVerificationForm";

export function EmailConfirmScreen({ navigation }: RootScreenProps<"EmailConfirm">) {
  const { email } = useAccount();
  const requestCode = useRequestCode();
  const confirmEmail = useConfirmEmail();
  const isOffline = useIsOffline();

  function handleConfirmation(): void {
    navigation.goBack();
    showToast({ title: "E-mail confirmed", tone: "success" });
  }

  return (
    <EditorLayout title="Confirm your e-mail">
      {requestCode.isSuccess ? (
        <CodeVerificationForm
          email={email}
          submitLabel="Confirm"
          disabled={isOffline}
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
              disabled: isOffline,
              onPress: () => requestCode.mutate(email),
            }}
          />
        </>
      )}
    </EditorLayout>
  );
}
