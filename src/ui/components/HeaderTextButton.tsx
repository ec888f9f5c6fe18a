import { StyleSheet } from "react-native";

import { SPACING } from "../theme/metrics";
import { TextLink, type LabeledAction } from "./TextLink";

/** The main action of an editor, for the `actions` of `ScreenHeader`. */
export function HeaderTextButton(action: LabeledAction) {
  return <TextLink {...action} tone="accent" variant="name" style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACING.gap },
});
