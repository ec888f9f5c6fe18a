import { memo } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { formatAcknowledgement, formatAlarmSubtitle } from "../../../app/alarms/alarmTexts";
import { formatAlarmTitle } from "../../../app/alarms/alarmTitles";
import { attachUnits } from "../../../app/format/attachUnits";
import type { Alarm } from "../../../protocol/api/types";
import { Card } from "../../components/Card";
import { FirstLineIcon } from "../../components/FirstLineIcon";
import { Subtitle } from "../../components/Subtitle";
import { ThemedText } from "../../components/ThemedText";
import type { IconName } from "../../theme/icons";
import { MIN_TOUCH_SIZE, OPACITIES, SPACING } from "../../theme/metrics";
import { useIsLargeText } from "../../theme/useIsLargeText";
import { AcknowledgeButton } from "./AcknowledgeButton";
import { AlarmNote } from "./AlarmNote";
import { AlarmValues } from "./AlarmValues";
import { NoteButton } from "./NoteButton";
import { useOpenAlarm } from "./useOpenAlarm";

const KIND_ICONS: Record<Alarm["kind"], IconName> = {
  rule: "warning",
  deviceOffline: "cloud_off",
  sensorFault: "help",
};
const ICON_SIZE = 22;
const ICON_GAP = 10;

export interface AlarmItemProps {
  readonly alarm: Alarm;
  readonly now: number;
}

export const ActiveAlarmCard = memo(function ActiveAlarmCard({ alarm, now }: AlarmItemProps) {
  const openProps = useOpenAlarm(alarm);
  const isLargeText = useIsLargeText();
  const title = formatAlarmTitle(alarm);
  const subtitle = formatAlarmSubtitle(alarm, now);
  const acknowledgement = formatAcknowledgement(alarm, now);
  return (
    <Card tone={acknowledgement ? "default" : "danger"}>
      <Pressable
        {...openProps}
        role="button"
        aria-label={`${title}, ${subtitle}`}
        style={({ pressed }) => [styles.header, pressed && styles.pressed]}
      >
        <FirstLineIcon
          textVariant="name"
          name={KIND_ICONS[alarm.kind] ?? "warning"}
          size={ICON_SIZE}
          tone={acknowledgement ? "warning" : "danger"}
        />
        <View style={styles.texts}>
          <ThemedText variant="name">{attachUnits(title)}</ThemedText>
          <Subtitle>{subtitle}</Subtitle>
        </View>
        <FirstLineIcon textVariant="name" name="chevron_right" tone="secondary" />
      </Pressable>
      <View style={styles.details}>
        {alarm.threshold !== null && <AlarmValues alarm={alarm} />}
        {acknowledgement && (
          <View style={[styles.acknowledgement, !alarm.note && styles.lastRow]}>
            <ThemedText variant="caption" style={[styles.acknowledgementText, isLargeText && styles.fullWidth]}>
              {acknowledgement}
            </ThemedText>
            <NoteButton alarm={alarm} />
          </View>
        )}
        <AlarmNote note={alarm.note} />
      </View>
      {!acknowledgement && (
        <View style={styles.action}>
          <AcknowledgeButton key={alarm.id} alarm={alarm} />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", gap: ICON_GAP, paddingBottom: SPACING.tiny },
  texts: { flex: 1 },
  details: { marginLeft: ICON_SIZE + ICON_GAP },
  acknowledgement: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.small,
    marginVertical: -SPACING.tiny,
  },
  acknowledgementText: { flex: 1, paddingVertical: 10 },
  fullWidth: { minWidth: "100%" },
  lastRow: { marginBottom: -SPACING.gap },
  action: { marginTop: SPACING.small },
  pressed: { opacity: OPACITIES.pressed },
});
