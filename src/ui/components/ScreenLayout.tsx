import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../theme/useTheme";

interface ScreenLayoutProps {
  /** A `ScreenHeader`. Without one, the layout keeps its content below the status bar itself. */
  readonly header?: ReactNode;
  readonly background?: "background" | "surface";
  readonly children: ReactNode;
}

/** The root of a stack screen. The scenes of a tab navigator do not need it. */
export function ScreenLayout({ header, background = "background", children }: ScreenLayoutProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const padding = { paddingTop: header ? 0 : insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={[styles.screen, padding, { backgroundColor: colors[background] }]}>
      {header}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
