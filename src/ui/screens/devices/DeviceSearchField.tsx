import { StyleSheet, View } from "react-native";

import { formatCount } from "../../../app/format/numbers";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { TextField } from "../../components/TextField";
import { SPACING } from "../../theme/metrics";

interface DeviceSearchFieldProps {
  readonly deviceCount: number;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

export function DeviceSearchField({ deviceCount, value, onChangeText }: DeviceSearchFieldProps) {
  const trailing =
    value === "" ? (
      <View style={styles.icon}>
        <Icon name="search" size={24} tone="secondary" />
      </View>
    ) : (
      <IconButton icon="close" label="Clear search" tone="secondary" onPress={() => onChangeText("")} />
    );
  return (
    <View style={styles.container}>
      <TextField
        hideLabel
        label="Search devices"
        placeholder={`Search ${formatCount(deviceCount, "device")}`}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        trailing={trailing}
        onChangeText={onChangeText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.card, paddingBottom: SPACING.tiny },
  icon: { paddingHorizontal: SPACING.gap },
});
