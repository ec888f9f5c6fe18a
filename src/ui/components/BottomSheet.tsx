import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SPACING } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";
import { IconButton } from "./IconButton";
import { ModalOverlay } from "./ModalOverlay";
import { ThemedText } from "./ThemedText";

export interface SheetProps {
  readonly visible: boolean;
  readonly title: string;
  readonly onClose: () => void;
}

interface BottomSheetProps extends SheetProps {
  /** Mounted each time the sheet opens, so its state starts fresh. */
  readonly children: ReactNode;
}

export function BottomSheet({ visible, title, onClose, children }: BottomSheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ModalOverlay visible={visible} onClose={onClose} justifyContent="flex-end">
      <View style={[styles.sheet, { backgroundColor: colors.background, paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <ThemedText role="heading" variant="title" style={styles.title}>
            {title}
          </ThemedText>
          <IconButton icon="close" label="Close" tone="secondary" onPress={onClose} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </View>
    </ModalOverlay>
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
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.tiny,
    paddingVertical: SPACING.small,
  },
  title: { flex: 1 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.screen },
});
