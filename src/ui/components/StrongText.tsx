import type { PropsWithChildren } from "react";
import { StyleSheet, Text } from "react-native";

import { FONT_FAMILIES } from "../theme/fonts";

/** An emphasized span that inherits the size and color of the text around it. */
export function StrongText({ children }: PropsWithChildren) {
  return <Text style={styles.text}>{children}</Text>;
}

const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILIES.semiBold },
});
