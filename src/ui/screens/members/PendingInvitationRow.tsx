import { useState } from "react";

import { formatDate } from "../../../app/format/times";
import { useIsOffline } from "../../../app/live/useIsOffline";
import { useDeleteInvitation } from "../../../app/members/invitationQueries";
import { useCurrentTime } from "../../../app/time/useCurrentTime";
import type { Invitation } from "../../../protocol/api/types";
import { ListRow } from "../../components/ListRow";
import { TextLink } from "../../components/TextLink";
import { ActionConfirmationDialog } from "../../editors/ActionConfirmationDialog";

export function PendingInvitationRow({ invitation }: { readonly invitation: Invitation }) {
  const { email, expiresAt } = invitation;
  const now = useCurrentTime();
  const isOffline = useIsOffline();
  const revokeInvitation = useDeleteInvitation(invitation);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="hourglass_top"
        title={email}
        subtitle={`Expires ${formatDate(expiresAt, now)}`}
        trailing={
          <TextLink
            label="Revoke"
            accessibilityLabel={`Revoke invitation to ${email}`}
            variant="label"
            disabled={isOffline}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ActionConfirmationDialog
        visible={isConfirming}
        title="Revoke this invitation?"
        consequence={`${email} will no longer be able to join.`}
        confirmLabel="Revoke invitation"
        onConfirm={revokeInvitation.mutateAsync}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
