import { StyleSheet, View } from "react-native";

import { getCaptureTexts } from "../../../app/channels/irCaptureTexts";
import type { IrSlot } from "../../../app/channels/irCodes";
import { type IrCapture, LEARN_WINDOW_SECONDS } from "../../../app/channels/useIrCapture";
import { useCountdown } from "../../../app/time/useCountdown";
import { Icon } from "../../components/Icon";
import { ThemedText } from "../../components/ThemedText";
import { useAnnouncement } from "../../components/useAnnouncement";
import { ValueWithUnit } from "../../components/ValueWithUnit";
import { RADII, SPACING } from "../../theme/metrics";
import { useTheme } from "../../theme/useTheme";

const INDICATOR_SIZE = 156;
const CIRCLES = [
  { width: INDICATOR_SIZE, opacity: 0.1 },
  { width: 124, opacity: 0.2 },
  { width: 96, opacity: 1 },
];

const APPEARANCES = {
  idle: { icon: "settings_remote", face: "secondaryFace", content: "onSecondary" },
  listening: { icon: "settings_remote", face: "primaryFace", content: "onPrimary" },
  captured: { icon: "check", face: "success", content: "background" },
  failed: { icon: "sensors_off", face: "warning", content: "background" },
} as const;

interface IrCaptureStatusProps {
  readonly capture: IrCapture;
  readonly slot: IrSlot | undefined;
  /** Whether the entry has the codes to switch both ways. */
  readonly isComplete: boolean;
}

export function IrCaptureStatus({ capture, slot, isComplete }: IrCaptureStatusProps) {
  const { colors } = useTheme();
  const { icon, face, content } = APPEARANCES[capture.status];
  const { title, message } = getCaptureTexts(capture, slot, isComplete);
  useAnnouncement(`${title}. ${message}`);
  return (
    <View style={styles.stack}>
      <View style={styles.indicator}>
        {CIRCLES.map((circle) => (
          <View key={circle.width} style={[styles.circle, circle, { backgroundColor: colors[face] }]} />
        ))}
        <Icon name={icon} size={52} color={colors[content]} />
      </View>
      <View style={styles.stack}>
        <ThemedText role="heading" variant="title" align="center">
          {title}
        </ThemedText>
        <ThemedText tone="secondary" align="center">
          {message}
        </ThemedText>
      </View>
      {capture.status === "listening" && <LearnCountdown startedAt={capture.startedAt} />}
    </View>
  );
}

function LearnCountdown({ startedAt }: { readonly startedAt: number }) {
  return <ValueWithUnit value={String(useCountdown(startedAt, LEARN_WINDOW_SECONDS))} unit="s left" />;
}

const styles = StyleSheet.create({
  stack: { alignSelf: "stretch", alignItems: "center", gap: SPACING.small, marginBottom: SPACING.tiny },
  indicator: {
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    marginVertical: SPACING.gap,
  },
  circle: { position: "absolute", aspectRatio: 1, borderRadius: RADII.pill },
});
