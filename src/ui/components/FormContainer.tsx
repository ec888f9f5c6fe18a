import { KeyboardAvoidingView, Platform, StyleSheet } from "react-native";

import { ScrollContainer, type ScrollContainerProps } from "./ScrollContainer";

/**
 * On iOS, the scroll view adds its own inset and scrolls to the focused field. Android needs padding, because an
 * edge-to-edge window does not resize for the keyboard.
 *
 * Must be a direct child of `ScreenLayout`, because KeyboardAvoidingView measures its offset from its parent.
 */
export function FormContainer(scrollProps: ScrollContainerProps) {
  return (
    <KeyboardAvoidingView enabled={Platform.OS === "android"} behavior="padding" style={styles.container}>
      <ScrollContainer automaticallyAdjustKeyboardInsets keyboardDismissMode="interactive" {...scrollProps} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
