import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { formatAlarmName } from "../../../app/alarms/alarmTexts";
import { useIsOffline } from "../../../app/live/useIsOffline";
import type { Alarm } from "../../../protocol/api/types";
import { IconButton } from "../../components/IconButton";
import { TextLink } from "../../components/TextLink";
import type { RootNavigation } from "../../navigation/routes";
import { SPACING } from "../../theme/metrics";

export function NoteButton({ alarm }: { readonly alarm: Alarm }) {
  const navigation = useNavigation<RootNavigation>();
  const alarmName = formatAlarmName(alarm);
  const label = alarm.note ? "Edit note" : "Add note";
  const spokenLabel = `${label} for ${alarmName}`;
  const buttonProps = {
    disabled: useIsOffline(),
    onPress: () => navigation.navigate("AlarmNoteEdit", { alarmId: alarm.id, alarmName, note: alarm.note ?? "" }),
  };
  if (alarm.clearedAt === null)
    return <TextLink {...buttonProps} label={label} accessibilityLabel={spokenLabel} variant="label" />;
  return (
    <IconButton {...buttonProps} icon="edit" label={spokenLabel} tone="link" size={20} style={styles.iconButton} />
  );
}

const styles = StyleSheet.create({
  // The touch target takes the row's padding, which leaves more width for the texts.
  iconButton: { marginHorizontal: -SPACING.gap },
});
