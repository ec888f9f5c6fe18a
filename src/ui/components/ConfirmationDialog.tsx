import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SPACING } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";
import { InlineError } from "./InlineError";
import { ModalOverlay } from "./ModalOverlay";
import { RaisedButton } from "./RaisedButton";
import { ThemedText } from "./ThemedText";

interface ConfirmationDialogProps {
  readonly visible: boolean;
  readonly title: string;
  /** What happens on confirmation. */
  readonly consequence: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
  readonly destructive?: boolean;
  readonly busy?: boolean;
  readonly error?: string | null;
  readonly children?: ReactNode;
}

export function ConfirmationDialog({
  visible,
  title,
  consequence,
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
  onCancel,
  destructive = true,
  busy,
  error,
  children,
}: ConfirmationDialogProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  // A request in progress cannot be canceled, and its error needs the dialog.
  function handleClose() {
    if (!busy) {
      onCancel();
    }
  }

  return (
    <ModalOverlay visible={visible} onClose={handleClose} justifyContent="center">
      <View
        role="alertdialog"
        aria-label={title}
        style={[styles.dialog, { backgroundColor: colors.surface, marginBottom: insets.bottom + SPACING.screen }]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <ThemedText role="heading" variant="title">
            {title}
          </ThemedText>
          <ThemedText tone="secondary">{consequence}</ThemedText>
          {children}
          {error ? <InlineError message={error} /> : null}
          <View style={styles.buttons}>
            <RaisedButton
              label={confirmLabel}
              variant={destructive ? "danger" : "primary"}
              busy={busy}
              onPress={onConfirm}
            />
            <RaisedButton label={cancelLabel} variant="secondary" disabled={busy} onPress={onCancel} />
          </View>
        </ScrollView>
      </View>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1, width: "88%", maxWidth: 400, alignSelf: "center", borderRadius: RADII.sheet },
  content: { gap: SPACING.gap, padding: 20 },
  buttons: { gap: 10, marginTop: SPACING.small },
});
