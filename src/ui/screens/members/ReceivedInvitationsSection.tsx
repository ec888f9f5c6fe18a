import { StyleSheet, View } from "react-native";

import { useReceivedInvitations } from "../../../app/members/invitationQueries";
import { SectionHeader } from "../../components/SectionHeader";
import { SPACING } from "../../theme/metrics";
import { ReceivedInvitationCard } from "./ReceivedInvitationCard";

/** Renders only while the user has an invitation to answer. */
export function ReceivedInvitationsSection() {
  const { data: invitations = [] } = useReceivedInvitations();
  if (invitations.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title="Invitations" />
      {invitations.map((invitation) => (
        <ReceivedInvitationCard key={invitation.id} invitation={invitation} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.gap },
});
