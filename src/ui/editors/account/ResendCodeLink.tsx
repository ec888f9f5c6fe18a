import { useState } from "react";

import { CODE_RESEND_DELAY_SECONDS, useRequestCode } from "../../../app/account/oneTimeCodes";
import { getErrorMessage } from "../../../app/errors/errorMessages";
import { useCountdown } from "../../../app/time/useCountdown";
import { InlineError } from "../../components/InlineError";
import { showToast } from "../../components/showToast";
import { TextLink } from "../../components/TextLink";

interface ResendCodeLinkProps {
  readonly email: string;
  readonly onResend: () => void;
}

/** The delay starts on mount, so mount it when the first code has been sent. */
export function ResendCodeLink({ email, onResend }: ResendCodeLinkProps) {
  const requestCode = useRequestCode();
  const [sentAt, setSentAt] = useState(Date.now);
  const remainingSeconds = useCountdown(sentAt, CODE_RESEND_DELAY_SECONDS);

  function handleSuccess(): void {
    setSentAt(Date.now());
    onResend();
    showToast({ title: "New code sent", message: "The earlier code no longer works.", tone: "success", icon: "mail" });
  }

  return (
    <>
      <TextLink
        label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : "Send a new code"}
        disabled={remainingSeconds > 0}
        busy={requestCode.isPending}
        onPress={() => requestCode.mutate(email, { onSuccess: handleSuccess })}
      />
      {requestCode.isError && <InlineError message={getErrorMessage(requestCode.error)} />}
    </>
  );
}
