import { StyleSheet, View } from "react-native";

import { formatCount } from "../../../app/format/numbers";
import { SPACING } from "../../theme/metrics";
import { ConfirmedActionRow } from "../ConfirmedActionRow";
import { AffectedRuleList, type ChannelRuleProps } from "./AffectedRuleList";

interface IrEntryDeleteRowProps extends ChannelRuleProps {
  readonly disabled: boolean;
  readonly onDelete: () => Promise<void>;
}

export function IrEntryDeleteRow({ channel, rules, disabled, onDelete }: IrEntryDeleteRowProps) {
  const deletedItems = rules.length > 0 ? `codes and ${formatCount(rules.length, "alarm rule")}` : "codes";
  return (
    <View style={styles.row}>
      <ConfirmedActionRow
        label="Delete remote"
        title={`Delete ${channel.name}?`}
        consequence={`Its learned ${deletedItems} are deleted for everyone. The appliance stays as it is.`}
        confirmLabel="Delete"
        disabled={disabled}
        onConfirm={onDelete}
      >
        <AffectedRuleList channel={channel} rules={rules} />
      </ConfirmedActionRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACING.gap },
});
