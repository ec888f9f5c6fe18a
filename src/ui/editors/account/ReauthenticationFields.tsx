import { View } from "react-native";

import { useRequestCode } from "../../../app/account/oneTimeCodes";
import { useAccount } from "../../../app/account/useAccount";
import type { Reauthentication } from "../../../app/account/useReauthentication";
import { getErrorMessage } from "../../../app/errors/errorMessages";
import type { Form } from "../../../app/forms/useForm";
import { useIsOffline } from "../../../app/live/useIsOffline";
import { CodeField } from "../../components/CodeField";
import { FieldFrame } from "../../components/FieldFrame";
import { PasswordField } from "../../components/PasswordField";
import { RaisedButton } from "../../components/RaisedButton";
import { TextLink } from "../../components/TextLink";
import { ResendCodeLink } from "./ResendCodeLink";

interface ReauthenticationFieldsProps {
  readonly reauthentication: Reauthentication;
  readonly form: Pick<Form<Reauthentication["initialValues"]>, "getFieldProps">;
}

/** Asks for the current password or a fresh one-time code. The return key does not submit, as the change is final. */
export function ReauthenticationFields({ reauthentication: { method, setMethod }, form }: ReauthenticationFieldsProps) {
  const { email, hasPassword } = useAccount();
  const requestCode = useRequestCode();
  const isOffline = useIsOffline();
  const codeProps = form.getFieldProps("code");

  if (method === "password") {
    return (
      <View>
        <PasswordField {...form.getFieldProps("password")} label="Current password" returnKeyType="done" />
        <TextLink label="Use a one-time code instead" onPress={() => setMethod("code")} />
      </View>
    );
  }
  return (
    <View>
      {requestCode.isSuccess ? (
        <>
          <CodeField {...codeProps} label="One-time code" hint={`We sent it to ${email}.`} autoFocus />
          <ResendCodeLink email={email} onResend={() => codeProps.onChangeText("")} />
        </>
      ) : (
        <FieldFrame
          label="One-time code"
          hint={`To confirm it’s you, we’ll send it to ${email}.`}
          error={requestCode.isError ? getErrorMessage(requestCode.error) : codeProps.error && "Send a code first."}
        >
          <RaisedButton
            label="Send code"
            icon="send"
            variant="secondary"
            busy={requestCode.isPending}
            disabled={isOffline}
            onPress={() => requestCode.mutate(email, { onSuccess: () => codeProps.onChangeText("") })}
          />
        </FieldFrame>
      )}
      {hasPassword && <TextLink label="Use your password instead" onPress={() => setMethod("password")} />}
    </View>
  );
}
