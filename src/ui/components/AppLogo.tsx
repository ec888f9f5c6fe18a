import { StyleSheet, View } from "react-native";

import { useTheme } from "../theme/useTheme";
import { Icon } from "./Icon";

export function AppLogo() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.edge, { backgroundColor: colors.primaryEdge }]}>
      <View style={[styles.face, { backgroundColor: colors.primaryFace }]}>
        <Icon name="settings_input_antenna" size={54} color={colors.onPrimary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { width: 96, paddingBottom: 5, borderRadius: 22 },
  face: { height: 96, alignItems: "center", justifyContent: "center", borderRadius: 22 },
});
