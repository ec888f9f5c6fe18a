import { StyleSheet } from "react-native";

import { MAX_NOTE_LENGTH, useSaveAlarmNote } from "../../../app/alarms/alarmQueries";
import { getTextLength, normalizeText, validateText } from "../../../app/forms/textInput";
import { useForm } from "../../../app/forms/useForm";
import { useIsOffline } from "../../../app/live/useIsOffline";
import { FormContainer } from "../../components/FormContainer";
import { HeaderTextButton } from "../../components/HeaderTextButton";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScreenLayout } from "../../components/ScreenLayout";
import { TextField } from "../../components/TextField";
import { ThemedText } from "../../components/ThemedText";
import type { RootScreenProps } from "../../navigation/routes";
import { SPACING } from "../../theme/metrics";
import { ChangesOfflineBanner } from "../ChangesOfflineBanner";
import { SaveErrorBanner } from "../SaveErrorBanner";
import { UnsavedChangesGuard } from "../UnsavedChangesGuard";

export function AlarmNoteEditScreen({ navigation, route: { params } }: RootScreenProps<"AlarmNoteEdit">) {
  const saveNote = useSaveAlarmNote(params.alarmId);
  const isOffline = useIsOffline();
  const form = useForm({
    initialValues: { note: params.note },
    validate: ({ note }) => ({ note: validateText(note, { maxLength: MAX_NOTE_LENGTH }) }),
    onSubmit: ({ note }) => saveNote.mutateAsync(normalizeText(note), { onSuccess: () => navigation.goBack() }),
  });
  const saveButton = (
    <HeaderTextButton label="Save" busy={form.isSubmitting} disabled={isOffline} onPress={form.submit} />
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader title="Alarm note" subtitle={params.alarmName} onBack={navigation.goBack} actions={saveButton} />
      }
    >
      <SaveErrorBanner message={form.formError} />
      <FormContainer>
        <ChangesOfflineBanner />
        <TextField
          {...form.getFieldProps("note")}
          autoFocus
          multiline
          label="What was done"
          placeholder="Closed the door and checked the stock."
          hint={`${getTextLength(form.values.note)} of ${MAX_NOTE_LENGTH} characters`}
          style={styles.input}
        />
        <ThemedText variant="note" tone="secondary">
          All members see the note. It’s kept in History and in exported records.
        </ThemedText>
      </FormContainer>
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 132, maxHeight: 220, paddingVertical: SPACING.gap, textAlignVertical: "top" },
});
