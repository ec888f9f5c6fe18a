import { KeyboardAvoidingView, StyleSheet } from "react-native";

import { ScrollContainer, type ScrollContainerProps } from "./ScrollContainer";

/**
 * Must be a direct child of `ScreenLayout`, because KeyboardAvoidingView measures its offset from its parent.
 * Android needs the padding too: an edge-to-edge window does not resize for the keyboard.
 */
export function FormContainer(scrollProps: ScrollContainerProps) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <ScrollContainer {...scrollProps} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
