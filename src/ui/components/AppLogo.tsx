import { StyleSheet, View } from "react-native";

import { useTheme } from "../theme/useTheme";
import { Icon } from "./Icon";

interface AppLogoProps {
  readonly size?: number;
}

export function AppLogo({ size = 96 }: AppLogoProps) {
  const { colors } = useTheme();
  const borderRadius = size * 0.23;
  return (
    <View
      aria-hidden
      style={{ width: size, paddingBottom: size * 0.05, borderRadius, backgroundColor: colors.primaryEdge }}
    >
      <View style={[styles.face, { height: size, borderRadius, backgroundColor: colors.primaryFace }]}>
        <Icon name="settings_input_antenna" size={Math.round(size * 0.56)} color={colors.onPrimary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: "center", justifyContent: "center" },
});
