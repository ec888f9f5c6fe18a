import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { getErrorMessage } from "../../../app/errors/errorMessages";
import { useIsOffline } from "../../../app/live/useIsOffline";
import { useAcceptInvitation, useDeleteInvitation } from "../../../app/members/invitationQueries";
import type { Invitation } from "../../../protocol/api/types";
import { Card } from "../../components/Card";
import { FirstLineIcon } from "../../components/FirstLineIcon";
import { InlineError } from "../../components/InlineError";
import { RaisedButton } from "../../components/RaisedButton";
import { Subtitle } from "../../components/Subtitle";
import { ThemedText } from "../../components/ThemedText";
import { ActionConfirmationDialog } from "../../editors/ActionConfirmationDialog";
import { SPACING } from "../../theme/metrics";
import { useIsLargeText } from "../../theme/useIsLargeText";

export function ReceivedInvitationCard({ invitation }: { readonly invitation: Invitation }) {
  const { deviceName, invitedByName } = invitation;
  const acceptInvitation = useAcceptInvitation(invitation);
  const declineInvitation = useDeleteInvitation(invitation);
  const [isConfirmingDecline, setIsConfirmingDecline] = useState(false);
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();

  return (
    <Card style={styles.column}>
      <View style={styles.row}>
        <FirstLineIcon textVariant="name" name="person_add" tone="link" />
        <View style={styles.fill}>
          <ThemedText variant="name">{deviceName}</ThemedText>
          <Subtitle>{`${invitedByName} invited you to watch it, switch it and get its alarms.`}</Subtitle>
        </View>
      </View>
      {acceptInvitation.isError && <InlineError message={getErrorMessage(acceptInvitation.error)} />}
      <View style={isLargeText ? styles.column : styles.row}>
        <RaisedButton
          label="Decline"
          accessibilityLabel={`Decline invitation to ${deviceName}`}
          variant="secondary"
          disabled={acceptInvitation.isPending || isOffline}
          onPress={() => setIsConfirmingDecline(true)}
          style={!isLargeText && styles.fill}
        />
        <RaisedButton
          label="Accept"
          accessibilityLabel={`Accept invitation to ${deviceName}`}
          disabled={isOffline}
          busy={acceptInvitation.isPending}
          onPress={() => acceptInvitation.mutate()}
          style={!isLargeText && styles.fill}
        />
      </View>
      <ActionConfirmationDialog
        visible={isConfirmingDecline}
        title="Decline this invitation?"
        consequence={`To join ${deviceName} later, you’ll need a new invitation.`}
        confirmLabel="Decline invitation"
        onConfirm={declineInvitation.mutateAsync}
        onClose={() => setIsConfirmingDecline(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.gap },
  row: { flexDirection: "row", gap: 10 },
  fill: { flex: 1 },
});
