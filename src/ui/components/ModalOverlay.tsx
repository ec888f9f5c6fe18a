import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";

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
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={visible}
      onRequestClose={onClose}
    >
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
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { outlineStyle: "solid", outlineWidth: 0 },
});
