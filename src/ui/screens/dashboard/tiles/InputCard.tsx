import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { formatChannelState } from "../../../../app/format/channelValues";
import { Card } from "../../../components/Card";
import { SPACING } from "../../../theme/metrics";
import { joinLabelParts } from "../../joinLabelParts";
import type { ChannelTileProps } from "./ChannelTileProps";
import { EditChannelButton } from "./EditChannelButton";

/** The right margin of content that is level with the pencil. */
export const EDIT_ICON_INSET = 22;

interface InputCardProps extends ChannelTileProps, PropsWithChildren {
  readonly onPress?: () => void;
  readonly accessibilityHint?: string;
  /** The distance from the bottom of the card to the pencil. By default the pencil is centered. */
  readonly editButtonBottom?: number;
}

/** The card of a read-only channel, with its pencil at the right edge. */
export function InputCard({ channel, availability, editButtonBottom, children, ...cardProps }: InputCardProps) {
  const { inAlarm } = channel.state;
  const labelParts = [
    channel.name,
    formatChannelState(channel),
    inAlarm && "in alarm",
    availability !== "live" && "not up to date",
  ];
  return (
    <View style={styles.container}>
      <Card
        accessible
        aria-label={joinLabelParts(labelParts)}
        tone={inAlarm ? "danger" : "default"}
        style={styles.card}
        {...cardProps}
      >
        {children}
      </Card>
      <EditChannelButton
        channel={channel}
        availability={availability}
        style={[styles.editButton, { bottom: editButtonBottom }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center" },
  card: { flexGrow: 1, paddingVertical: SPACING.gap },
  editButton: { position: "absolute", right: 0 },
});
