import { StyleSheet, View } from "react-native";

import { Card } from "../../components/Card";
import { FirstLineIcon } from "../../components/FirstLineIcon";
import { ThemedText } from "../../components/ThemedText";

const STEPS = [
  "Power the module.",
  "Put it into setup mode as its manual shows, usually by holding its setup button.",
  "Keep this screen open. You can send the settings once the module is online.",
];

export function SetupModeSteps({ hasConnected }: { readonly hasConnected: boolean }) {
  return (
    <Card tone="warning" style={styles.card}>
      <View style={styles.row}>
        <FirstLineIcon textVariant="name" name="cloud_off" tone="warning" />
        <ThemedText role="heading" variant="name" style={styles.text}>
          {hasConnected ? "The module is offline" : "The module isn’t online yet"}
        </ThemedText>
      </View>
      {STEPS.map((step, index) => (
        <View key={step} accessible style={styles.row}>
          <ThemedText variant="note" weight="semiBold" tone="warning" align="center" style={styles.stepNumber}>
            {index + 1}
          </ThemedText>
          <ThemedText variant="note" style={styles.text}>
            {step}
          </ThemedText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: { flexDirection: "row", gap: 10 },
  stepNumber: { minWidth: 22 },
  text: { flex: 1 },
});
