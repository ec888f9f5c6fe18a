import { StyleSheet, View } from "react-native";

import { Card } from "../../components/Card";
import { ThemedText } from "../../components/ThemedText";
import { RADII, SPACING } from "../../theme/metrics";
import { useTheme } from "../../theme/useTheme";

const LABEL_FIELDS = [
  { name: "SERIAL", example: "A4CF12B03E7D" },
  { name: "PAIRING CODE", example: "••••••" },
];

/** An illustration of the label that is printed on the module. */
export function ModuleLabelCard() {
  const { colors } = useTheme();
  const textProps = { allowFontScaling: false, color: colors.onPrimary };
  return (
    <Card style={styles.card}>
      <View aria-hidden style={[styles.label, { backgroundColor: colors.thumb, borderColor: colors.secondaryFace }]}>
        {LABEL_FIELDS.map(({ name, example }) => (
          <View key={name}>
            <ThemedText {...textProps} style={styles.fieldName}>
              {name}
            </ThemedText>
            <ThemedText {...textProps} weight="semiBold" style={styles.fieldValue}>
              {example}
            </ThemedText>
          </View>
        ))}
      </View>
      <ThemedText variant="note" tone="secondary" align="center">
        Both are on the label of your module.
      </ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: SPACING.gap, paddingVertical: 20 },
  label: { borderWidth: 10, borderRadius: RADII.sheet, paddingHorizontal: 18, paddingVertical: 10, gap: SPACING.tiny },
  fieldName: { fontSize: 11, lineHeight: 15 },
  fieldValue: { letterSpacing: 1.5 },
});
