import { StyleSheet, View } from "react-native";

import type { Tone } from "../theme/colors";
import type { IconName } from "../theme/icons";
import { SPACING } from "../theme/metrics";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { RaisedButton } from "./RaisedButton";
import type { LabeledAction } from "./TextLink";
import { ThemedText } from "./ThemedText";

interface EmptyListMessageProps {
  readonly icon: IconName;
  readonly iconTone?: Tone;
  readonly title: string;
  readonly message?: string;
  readonly action?: LabeledAction & { readonly icon?: IconName };
}

export function EmptyListMessage({ icon, iconTone = "accent", title, message, action }: EmptyListMessageProps) {
  return (
    <View style={styles.container}>
      <Card style={styles.iconCard}>
        <Icon name={icon} size={52} tone={iconTone} />
      </Card>
      <ThemedText role="heading" variant="title" align="center">
        {title}
      </ThemedText>
      {message ? (
        <ThemedText tone="secondary" align="center">
          {message}
        </ThemedText>
      ) : null}
      {action && <RaisedButton {...action} compact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.small,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.large,
    paddingBottom: 3 * SPACING.large,
  },
  iconCard: { padding: 22, borderRadius: 24, marginBottom: SPACING.gap },
  action: { marginTop: SPACING.screen },
});
