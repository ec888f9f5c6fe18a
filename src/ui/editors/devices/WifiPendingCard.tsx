import { StyleSheet, View } from "react-native";

import { COMMAND_TIMEOUT_SECONDS } from "../../../app/commands/CommandTracker";
import { useCountdown } from "../../../app/time/useCountdown";
import { Card } from "../../components/Card";
import { ProgressBar } from "../../components/ProgressBar";
import { Spinner } from "../../components/Spinner";
import { Subtitle } from "../../components/Subtitle";
import { ThemedText } from "../../components/ThemedText";
import { useAnnouncement } from "../../components/useAnnouncement";
import { SPACING } from "../../theme/metrics";

const PENDING_MESSAGE = "Waiting for the module to confirm";

export function WifiPendingCard({ startedAt }: { readonly startedAt: number }) {
  const remainingSeconds = useCountdown(startedAt, COMMAND_TIMEOUT_SECONDS.config);
  useAnnouncement(PENDING_MESSAGE);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Spinner />
        <View style={styles.texts}>
          <ThemedText weight="semiBold">Pending</ThemedText>
          <Subtitle>{PENDING_MESSAGE}</Subtitle>
        </View>
        <ThemedText weight="semiBold">{remainingSeconds} s</ThemedText>
      </View>
      <ProgressBar label="Time waited" fraction={1 - remainingSeconds / COMMAND_TIMEOUT_SECONDS.config} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap, marginTop: SPACING.small },
  row: { flexDirection: "row", alignItems: "center", gap: 10 },
  texts: { flex: 1 },
});
