import { StyleSheet } from "react-native";

import { MAX_NOTE_LENGTH, useSaveAlarmNote } from "../../../app/alarms/alarmQueries";
import { getTextLength, normalizeText, validateText } from "../../../app/forms/textInput";
import { useForm } from "../../../app/forms/useForm";
import { TextField } from "../../components/TextField";
import { ThemedText } from "../../components/ThemedText";
import type { RootScreenProps } from "../../navigation/routes";
import { SPACING } from "../../theme/metrics";
import { EditorLayout } from "../EditorLayout";

export function AlarmNoteEditScreen({ navigation, route: { params } }: RootScreenProps<"AlarmNoteEdit">) {
  const saveNote = useSaveAlarmNote(params.alarmId);
  const form = useForm({
    initialValues: { note: params.note },
    validate: ({ note }) => ({ note: validateText(note, { maxLength: MAX_NOTE_LENGTH }) }),
    onSubmit: ({ note }) => saveNote.mutateAsync(normalizeText(note), { onSuccess: () => navigation.goBack() }),
  });

  return (
    <EditorLayout
      title="Alarm note"
      subtitle={params.alarmName}
      saveForm={form}
      hasUnsavedChanges={form.hasUnsavedChanges}
    >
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
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 132, maxHeight: 220, paddingVertical: SPACING.gap, textAlignVertical: "top" },
});
