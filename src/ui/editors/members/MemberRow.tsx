import { StyleSheet, View } from "react-native";

import { ROLE_LABELS } from "../../../app/members/memberQueries";
import type { Member } from "../../../protocol/api/types";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { Subtitle } from "../../components/Subtitle";
import { ThemedText } from "../../components/ThemedText";
import { SPACING } from "../../theme/metrics";

interface MemberRowProps {
  readonly member: Member;
  readonly isCurrentUser?: boolean;
  readonly onPress?: () => void;
}

export function MemberRow({ member, isCurrentUser, onPress }: MemberRowProps) {
  const { displayName, email, role, reachableByPush } = member;
  const subtitle = (
    <>
      <Subtitle>{`${ROLE_LABELS[role]} · ${email}`}</Subtitle>
      {!reachableByPush && (
        <View style={styles.warning}>
          <Icon name="notifications_off" size={16} tone="warning" />
          <ThemedText variant="caption" tone="warning" style={styles.warningText}>
            No phone set up for alarms
          </ThemedText>
        </View>
      )}
    </>
  );
  return (
    <ListRow
      icon={role === "owner" ? "crown" : "person"}
      iconTone={role === "owner" ? "accent" : "secondary"}
      title={isCurrentUser ? `${displayName} (you)` : displayName}
      subtitle={subtitle}
      chevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  warning: { flexDirection: "row", alignItems: "center", gap: SPACING.tiny, marginTop: 2 },
  warningText: { flex: 1 },
});
