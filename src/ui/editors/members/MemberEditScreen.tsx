import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useDeviceSummary } from "../../../app/devices/useDeviceSummary";
import { useIsOffline } from "../../../app/live/useIsOffline";
import { ROLE_LABELS, useMembers, useRemoveMember } from "../../../app/members/memberQueries";
import type { Member } from "../../../protocol/api/types";
import { ChoiceChips, type ChoiceOption } from "../../components/ChoiceChips";
import { EmptyListMessage } from "../../components/EmptyListMessage";
import { ListGroup } from "../../components/ListGroup";
import { Subtitle } from "../../components/Subtitle";
import type { RootScreenProps } from "../../navigation/routes";
import { SPACING } from "../../theme/metrics";
import { ConfirmedActionRow } from "../ConfirmedActionRow";
import { EditorLayout } from "../EditorLayout";
import { MemberRow } from "./MemberRow";
import { OwnershipTransferForm } from "./OwnershipTransferForm";

const ROLE_OPTIONS: ChoiceOption<Member["role"]>[] = [
  { value: "operator", label: ROLE_LABELS.operator, icon: "person" },
  { value: "owner", label: ROLE_LABELS.owner, icon: "crown" },
];

const ROLE_DESCRIPTIONS: Record<Member["role"], string> = {
  operator: "Watches, switches and gets alarms.",
  owner: "Also manages rules, members and Wi-Fi, and can delete the device.",
};

export function MemberEditScreen({ navigation, route }: RootScreenProps<"MemberEdit">) {
  const { deviceId, userId } = route.params;
  const deviceName = useDeviceSummary(deviceId)?.name;
  const removeMember = useRemoveMember(deviceId);
  // The refetched list drops a removed member before the screen has closed.
  const member = useMembers(deviceId).data?.find((item) => item.userId === userId) ?? removeMember.variables;

  return (
    <EditorLayout title="Member" subtitle={deviceName}>
      {member ? (
        <MemberEditor
          deviceId={deviceId}
          member={member}
          onRemove={() => removeMember.mutateAsync(member, { onSuccess: () => navigation.goBack() })}
        />
      ) : (
        <EmptyListMessage
          icon="person_remove"
          title="No longer a member"
          message="This person has left the device."
          action={{ label: "Go back", onPress: navigation.goBack }}
        />
      )}
    </EditorLayout>
  );
}

interface MemberEditorProps {
  readonly deviceId: string;
  readonly member: Member;
  readonly onRemove: () => Promise<unknown>;
}

function MemberEditor({ deviceId, member, onRemove }: MemberEditorProps) {
  const [role, setRole] = useState(member.role);
  const isOffline = useIsOffline();
  return (
    <>
      <ListGroup>
        <MemberRow member={member} />
      </ListGroup>
      {!member.reachableByPush && <Subtitle>Ask them to sign in on their phone and allow notifications.</Subtitle>}
      <ChoiceChips label="Role" hint={ROLE_DESCRIPTIONS[role]} options={ROLE_OPTIONS} value={role} onChange={setRole} />
      {role === "owner" ? (
        <OwnershipTransferForm deviceId={deviceId} member={member} />
      ) : (
        <View style={styles.removal}>
          <ConfirmedActionRow
            label="Remove member"
            icon="person_remove"
            disabled={isOffline}
            title={`Remove ${member.displayName}?`}
            consequence="They lose access and stop getting this device’s alarms at once. You can invite them again."
            confirmLabel="Remove"
            onConfirm={onRemove}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  removal: { marginTop: SPACING.gap },
});
