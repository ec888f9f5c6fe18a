import type { MaterialTopTabNavigationProp } from "@react-navigation/material-top-tabs";
import { type ParamListBase, useNavigation } from "@react-navigation/native";
import { memo, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { formatChannelValue } from "../../../../app/format/channelValues";
import { BottomSheet } from "../../../components/BottomSheet";
import { Icon } from "../../../components/Icon";
import { PercentSlider } from "../../../components/PercentSlider";
import { TextLink } from "../../../components/TextLink";
import { ThemedText } from "../../../components/ThemedText";
import { SPACING } from "../../../theme/metrics";
import { useIsLargeText } from "../../../theme/useIsLargeText";
import type { ChannelTileProps } from "./ChannelTileProps";
import { CommandFailureNote } from "./CommandFailureNote";
import { EditChannelButton } from "./EditChannelButton";
import { PercentEntryForm } from "./PercentEntryForm";
import { useChannelControl } from "./useChannelControl";

export const AnalogOutputControl = memo(function AnalogOutputControl({ channel, availability }: ChannelTileProps) {
  const { pendingValue, failure, sendValue } = useChannelControl(channel);
  const [previewValue, setPreviewValue] = useState<number>();
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  const isLargeText = useIsLargeText();
  useDisableTabSwiping(previewValue !== undefined);

  const { name, state } = channel;
  const isDisabled = availability !== "live";
  const isPending = pendingValue !== undefined;
  const value = pendingValue ?? (state.value === null ? null : Math.round(state.value));
  const valueText = formatChannelValue(channel, previewValue ?? value);

  function submitEntry(enteredValue: number): void {
    setIsEntryOpen(false);
    sendValue(enteredValue);
  }

  return (
    <View style={failure && styles.controlWithFailure}>
      <View style={[styles.header, isLargeText && styles.largeTextHeader]}>
        <View style={[styles.title, isLargeText && styles.largeTextTitle]}>
          {state.inAlarm && <Icon name="warning" size={18} tone="danger" />}
          <ThemedText variant="name" tone={isDisabled ? "secondary" : "default"} style={styles.name}>
            {name}
          </ThemedText>
        </View>
        <TextLink
          label={valueText}
          accessibilityLabel={`Set ${name}, now ${valueText}`}
          variant="name"
          tone={state.inAlarm ? "danger" : "default"}
          disabled={isDisabled || isPending}
          onPress={() => setIsEntryOpen(true)}
          style={styles.value}
        />
        <EditChannelButton channel={channel} availability={availability} />
      </View>
      <PercentSlider
        label={name}
        value={value}
        disabled={isDisabled}
        busy={isPending}
        onPreview={setPreviewValue}
        onCommit={sendValue}
      />
      <CommandFailureNote channel={channel} />
      <BottomSheet visible={isEntryOpen} title={name} onClose={() => setIsEntryOpen(false)}>
        <PercentEntryForm initialValue={value} disabled={isDisabled} onSubmit={submitEntry} />
      </BottomSheet>
    </View>
  );
});

/** The pager of the tabs would otherwise take over a horizontal drag. */
function useDisableTabSwiping(isDisabled: boolean): void {
  const navigation = useNavigation<MaterialTopTabNavigationProp<ParamListBase>>();
  useEffect(() => {
    if (!isDisabled) return;
    navigation.setOptions({ swipeEnabled: false });
    return () => navigation.setOptions({ swipeEnabled: true });
  }, [isDisabled, navigation]);
}

const styles = StyleSheet.create({
  controlWithFailure: { paddingBottom: SPACING.gap },
  header: { flexDirection: "row", alignItems: "center", marginTop: -10, marginBottom: -14, marginRight: -SPACING.card },
  title: { flex: 1, flexDirection: "row", alignItems: "center", gap: 6, paddingVertical: SPACING.small },
  largeTextHeader: { flexWrap: "wrap", justifyContent: "flex-end" },
  largeTextTitle: { minWidth: 190 },
  name: { flexShrink: 1 },
  value: { justifyContent: "flex-end", paddingLeft: SPACING.small },
});
