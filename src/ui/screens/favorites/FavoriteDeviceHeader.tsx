import { useNavigation } from "@react-navigation/native";
import { Pressable, StyleSheet, View } from "react-native";

import { formatCount } from "../../../app/format/numbers";
import type { DeviceSummary } from "../../../protocol/api/types";
import { Badge } from "../../components/Badge";
import { Icon } from "../../components/Icon";
import { ThemedText } from "../../components/ThemedText";
import type { RootNavigation } from "../../navigation/routes";
import { MIN_TOUCH_SIZE, OPACITIES, SPACING } from "../../theme/metrics";
import { DeviceSubtitle } from "../DeviceSubtitle";

export function FavoriteDeviceHeader({ device }: { readonly device: DeviceSummary }) {
  const navigation = useNavigation<RootNavigation>();
  return (
    <Pressable
      role="button"
      accessibilityHint="Opens its dashboard"
      onPress={() => navigation.navigate("Device", { deviceId: device.id })}
      style={({ pressed }) => [styles.header, pressed && styles.pressed]}
    >
      <View style={styles.texts}>
        <ThemedText variant="name">{device.name}</ThemedText>
        <DeviceSubtitle device={device} />
      </View>
      {device.activeAlarmCount > 0 && <Badge label={formatCount(device.activeAlarmCount, "alarm")} tone="danger" />}
      <Icon name="chevron_right" tone="secondary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.small,
    marginVertical: -SPACING.tiny,
  },
  texts: { flex: 1 },
  pressed: { opacity: OPACITIES.pressed },
});
