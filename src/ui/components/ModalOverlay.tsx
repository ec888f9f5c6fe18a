import { useLayoutEffect, type ReactNode } from "react";
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";
import { useModalQueue } from "./useModalQueue";

interface ModalOverlayProps {
  readonly visible: boolean;
  /** Called for the backdrop, the Android back button and the screen reader's escape gesture. */
  readonly onClose: () => void;
  readonly justifyContent: "center" | "flex-end";
  readonly children: ReactNode;
}

export function ModalOverlay({ visible, onClose, justifyContent, children }: ModalOverlayProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isPresented = useModalQueue(visible);

  // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useLayoutEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isPresented}
      onRequestClose={onClose}
    >
      {/* An Android modal is a separate window, outside the gesture root of the app. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.backdrop }]}>
          <View
            onAccessibilityEscape={onClose}
            style={[styles.fill, { justifyContent, paddingTop: insets.top + SPACING.screen }]}
          >
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => onClose()}
              style={[StyleSheet.absoluteFill, styles.backdrop]}
            />
            {children}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { outlineStyle: "solid", outlineWidth: 0 },
});
