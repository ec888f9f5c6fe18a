import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { SPACING } from "../theme/metrics";
import { TextLink, type LabeledAction } from "./TextLink";
import { ThemedText } from "./ThemedText";

interface SectionHeaderProps {
  readonly title: string;
  readonly action?: LabeledAction;
  readonly style?: StyleProp<ViewStyle>;
}

/** The margins assume a parent with a gap of `SPACING.gap`. */
export function SectionHeader({ title, action, style }: SectionHeaderProps) {
  return (
    <View style={[styles.header, action && styles.headerWithAction, style]}>
      <ThemedText role="heading" variant="section" tone="accent" style={styles.title}>
        {title}
      </ThemedText>
      {action && <TextLink {...action} variant="label" />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    flexWrap: "wrap",
    columnGap: SPACING.gap,
    marginTop: SPACING.small,
    marginBottom: -SPACING.tiny,
  },
  headerWithAction: { marginTop: -SPACING.tiny, marginBottom: -SPACING.gap },
  title: { flexGrow: 1, flexShrink: 1 },
});
