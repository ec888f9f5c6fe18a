import { useDeleteAccount } from "../../../app/account/accountMutations";
import {
  formatAffectedMembers,
  formatDeletionLabel,
  type OwnedDevice,
  useOwnedDevices,
} from "../../../app/account/ownedDevices";
import { useAccount } from "../../../app/account/useAccount";
import { useReauthentication } from "../../../app/account/useReauthentication";
import { useForm } from "../../../app/forms/useForm";
import { useIsOffline } from "../../../app/live/useIsOffline";
import { Banner } from "../../components/Banner";
import { ListGroup } from "../../components/ListGroup";
import { ListRow } from "../../components/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import { showToast } from "../../components/showToast";
import { SubmitButton } from "../../components/SubmitButton";
import { Subtitle } from "../../components/Subtitle";
import { EditorLayout } from "../EditorLayout";
import { QueryPlaceholder } from "../QueryPlaceholder";
import { ReauthenticationFields } from "./ReauthenticationFields";

export function AccountDeleteScreen() {
  const { email } = useAccount();
  const query = useOwnedDevices();
  return (
    <EditorLayout title="Delete account" subtitle={email}>
      {query.data ? (
        <AccountDeleteForm ownedDevices={query.data} />
      ) : (
        <QueryPlaceholder query={query} errorTitle="Couldn’t load your devices" />
      )}
    </EditorLayout>
  );
}

function AccountDeleteForm({ ownedDevices }: { readonly ownedDevices: readonly OwnedDevice[] }) {
  const deleteAccount = useDeleteAccount();
  const isOffline = useIsOffline();
  const reauthentication = useReauthentication();
  const form = useForm({
    initialValues: reauthentication.initialValues,
    validate: reauthentication.validateValues,
    errorCodeMessages: reauthentication.errorCodeMessages,
    onSubmit: async (values) => {
      const confirmedDeviceIds = ownedDevices.map(({ id }) => id);
      await deleteAccount.mutateAsync({ ...reauthentication.buildRequest(values), confirmedDeviceIds });
      showToast({ title: "Account deleted", tone: "success" });
    },
  });

  return (
    <>
      <Banner
        tone="danger"
        title="This can’t be undone"
        message="You lose access to every device and get no more alarms. History shows your actions as “deleted user”."
      />
      {ownedDevices.length > 0 && <OwnedDeviceList ownedDevices={ownedDevices} />}
      <SectionHeader title="Confirm it’s you" />
      <ReauthenticationFields reauthentication={reauthentication} form={form} />
      <SubmitButton
        form={form}
        label={formatDeletionLabel(ownedDevices.length)}
        variant="danger"
        disabled={isOffline}
      />
    </>
  );
}

function OwnedDeviceList({ ownedDevices }: { readonly ownedDevices: readonly OwnedDevice[] }) {
  return (
    <>
      <SectionHeader title="Deleted with your account" />
      <ListGroup>
        {ownedDevices.map((device) => (
          <ListRow key={device.id} icon="router" title={device.name} subtitle={formatAffectedMembers(device)} />
        ))}
      </ListGroup>
      <Subtitle>
        Outputs stay as they are. To keep a device, first make another member its owner under Members.
      </Subtitle>
    </>
  );
}
