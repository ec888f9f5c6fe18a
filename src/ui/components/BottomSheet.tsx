import type { ReactNode } from "react";
import { Animated, ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SPACING } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";
import { IconButton } from "./IconButton";
import { ModalOverlay } from "./ModalOverlay";
import { ThemedText } from "./ThemedText";
import { ToastHost } from "./ToastHost";
import { useDismissalDrag } from "./useDismissalDrag";

export interface SheetProps {
  readonly visible: boolean;
  readonly title: string;
  readonly onClose: () => void;
}

interface BottomSheetProps extends SheetProps {
  /** Mounted each time the sheet opens, so its state starts fresh. */
  readonly children: ReactNode;
}

export function BottomSheet({ visible, ...panelProps }: BottomSheetProps) {
  return (
    <ModalOverlay visible={visible} onClose={panelProps.onClose} justifyContent="flex-end">
      <SheetPanel {...panelProps} />
      {/* The sheet covers the toasts of the app. A closing sheet stays mounted on iOS, and must not take one. */}
      {visible && <ToastHost position="top" />}
    </ModalOverlay>
  );
}

function SheetPanel({ title, onClose, children }: Omit<BottomSheetProps, "visible">) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { gesture, translateY } = useDismissalDrag(onClose);
  const sheetStyle = { backgroundColor: colors.background, paddingBottom: insets.bottom, transform: [{ translateY }] };
  return (
    <Animated.View style={[styles.sheet, sheetStyle]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <View style={[styles.dragHandle, { backgroundColor: colors.controlBorder }]} />
          <View style={styles.header}>
            <ThemedText role="heading" variant="title" style={styles.title}>
              {title}
            </ThemedText>
            <IconButton icon="close" label="Close" tone="secondary" onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 560,
    alignSelf: "center",
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  dragHandle: { width: 36, height: 4, alignSelf: "center", marginTop: SPACING.small, borderRadius: RADII.pill },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.tiny,
    paddingBottom: SPACING.tiny,
  },
  title: { flex: 1 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.screen },
});
