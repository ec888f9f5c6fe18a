import { StyleSheet, View } from "react-native";

import type { IconName } from "../theme/icons";
import { SPACING } from "../theme/metrics";
import { Icon } from "./Icon";
import { RaisedSurface, type RaisedSurfaceProps } from "./RaisedSurface";
import { Spinner } from "./Spinner";
import { ThemedText } from "./ThemedText";

interface RaisedButtonProps extends Omit<RaisedSurfaceProps, "accessibilityLabel" | "children"> {
  readonly label: string;
  readonly accessibilityLabel?: string;
  readonly icon?: IconName;
}

export function RaisedButton({ label, accessibilityLabel = label, icon, ...surfaceProps }: RaisedButtonProps) {
  return (
    <RaisedSurface accessibilityLabel={accessibilityLabel} {...surfaceProps}>
      {(contentColor) => (
        <View style={[styles.content, surfaceProps.compact && styles.compactContent]}>
          {surfaceProps.busy ? <Spinner color={contentColor} /> : icon && <Icon name={icon} color={contentColor} />}
          <ThemedText variant="name" align="center" color={contentColor} style={styles.label}>
            {label}
          </ThemedText>
        </View>
      )}
    </RaisedSurface>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.small,
    padding: SPACING.small,
  },
  compactContent: { paddingHorizontal: 20 },
  label: { flexShrink: 1 },
});
