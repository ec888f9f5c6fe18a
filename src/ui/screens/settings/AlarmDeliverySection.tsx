import { useSendTestNotification, useUpdateAccount } from "../../../app/account/accountMutations";
import { getNotificationStatus } from "../../../app/account/notificationStatus";
import { useAccount } from "../../../app/account/useAccount";
import { getErrorMessage } from "../../../app/errors/errorMessages";
import { useIsOffline } from "../../../app/live/useIsOffline";
import { useNotificationPermission } from "../../../app/push/useNotificationPermission";
import { hasErrorCode } from "../../../protocol/api/ApiError";
import { InlineError } from "../../components/InlineError";
import { ListGroup } from "../../components/ListGroup";
import { ListRow } from "../../components/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import { Spinner } from "../../components/Spinner";
import { ToggleSwitch } from "../../components/ToggleSwitch";
import { NotificationStatusRow } from "./NotificationStatusRow";

const UNREGISTERED_MESSAGE = "This phone is no longer registered. Close Farpanel and open it again.";

export function AlarmDeliverySection() {
  const { permission, registration } = useNotificationPermission();
  const status = getNotificationStatus(permission, registration.status);
  const pushToken = status === "active" && registration.status === "registered" ? registration.token : undefined;
  return (
    <>
      <SectionHeader title="Alarms" />
      <ListGroup>
        <NotificationStatusRow status={status} />
        <TestNotificationRow pushToken={pushToken} />
        <AlarmEmailRow />
      </ListGroup>
    </>
  );
}

function TestNotificationRow({ pushToken }: { readonly pushToken: string | undefined }) {
  const { mutate, isPending, isSuccess, error } = useSendTestNotification();
  const isOffline = useIsOffline();

  function renderSubtitle() {
    if (!pushToken) return "Needs notifications on this phone";
    if (error)
      return <InlineError message={hasErrorCode(error, "notFound") ? UNREGISTERED_MESSAGE : getErrorMessage(error)} />;
    return isSuccess ? "Sent. It should arrive in a few seconds." : "Check that alarms reach this phone";
  }

  return (
    <ListRow
      icon="send"
      iconTone="link"
      title="Send test notification"
      subtitle={renderSubtitle()}
      value={isPending && <Spinner />}
      disabled={!pushToken || isPending || isOffline}
      onPress={() => pushToken && mutate(pushToken)}
    />
  );
}

function AlarmEmailRow() {
  const { alarmEmailsEnabled, emailVerified } = useAccount();
  const { mutate, isPending, error } = useUpdateAccount();
  const isOffline = useIsOffline();
  const description = emailVerified ? "One e-mail when an alarm starts" : "Sent once you confirm your e-mail";
  return (
    <ListRow
      icon="mark_email_read"
      title="Alarm e-mails"
      subtitle={error ? <InlineError message={getErrorMessage(error)} /> : description}
      trailing={
        <ToggleSwitch
          label="Alarm e-mails"
          value={alarmEmailsEnabled}
          disabled={isOffline}
          busy={isPending}
          onChange={(isEnabled) => mutate({ alarmEmailsEnabled: isEnabled })}
        />
      }
    />
  );
}
