import { normalizeEmail, validateEmail } from "../../../app/account/accountValidation";
import { useDeviceSummary } from "../../../app/devices/useDeviceSummary";
import { useForm } from "../../../app/forms/useForm";
import { useIsOffline } from "../../../app/live/useIsOffline";
import { useCreateInvitation } from "../../../app/members/invitationQueries";
import { EmailField } from "../../components/EmailField";
import { ListGroup } from "../../components/ListGroup";
import { ListRow } from "../../components/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import { showToast } from "../../components/showToast";
import { SubmitButton } from "../../components/SubmitButton";
import type { RootScreenProps } from "../../navigation/routes";
import { EditorLayout } from "../EditorLayout";

export function MemberInviteScreen({ navigation, route }: RootScreenProps<"MemberInvite">) {
  const { deviceId } = route.params;
  const deviceName = useDeviceSummary(deviceId)?.name;
  const createInvitation = useCreateInvitation(deviceId);
  const isOffline = useIsOffline();
  const form = useForm({
    initialValues: { email: "" },
    validate: ({ email }) => ({ email: validateEmail(email) }),
    onSubmit: ({ email }) => createInvitation.mutateAsync(normalizeEmail(email), { onSuccess: handleInvitation }),
    fieldErrorMessages: { email: { duplicate: "This person is already a member." } },
  });

  function handleInvitation(): void {
    navigation.goBack();
    showToast({ title: "Invitation sent", tone: "success" });
  }

  return (
    <EditorLayout title="Invite a member" subtitle={deviceName} hasUnsavedChanges={form.hasUnsavedChanges}>
      <EmailField
        {...form.getFieldProps("email")}
        hint="They sign in with this address and accept within 7 days."
        autoComplete="off"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Send invitation" disabled={isOffline} />
      <SectionHeader title="They join as an operator" />
      <ListGroup>
        <ListRow icon="check_circle" iconTone="success" title="Watches and switches equipment" />
        <ListRow icon="check_circle" iconTone="success" title="Gets and acknowledges alarms" />
        <ListRow icon="block" title="Can’t edit Wi-Fi, rules or members" />
      </ListGroup>
    </EditorLayout>
  );
}
