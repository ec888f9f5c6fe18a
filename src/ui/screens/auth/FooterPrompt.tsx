import { StyleSheet, View } from "react-native";

import { type LabeledAction, TextLink } from "../../components/TextLink";
import { ThemedText } from "../../components/ThemedText";
import { SPACING } from "../../theme/metrics";

export function FooterPrompt({ question, ...action }: LabeledAction & { readonly question: string }) {
  return (
    <View style={styles.footer}>
      <ThemedText tone="secondary">{question}</ThemedText>
      <TextLink {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    marginTop: "auto",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: SPACING.tiny,
  },
});
