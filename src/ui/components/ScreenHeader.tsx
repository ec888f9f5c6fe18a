import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "../theme/metrics";
import { MAX_HEADER_FONT_SCALE } from "../theme/typography";
import { useTheme } from "../theme/useTheme";
import { IconButton } from "./IconButton";
import { Subtitle } from "./Subtitle";
import { ThemedText } from "./ThemedText";

interface ScreenHeaderProps {
  readonly title: string;
  readonly subtitle?: ReactNode;
  readonly onBack?: () => void;
  readonly actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, actions }: ScreenHeaderProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ backgroundColor: colors.surface, paddingTop: insets.top }}>
      <View style={styles.bar}>
        {onBack && <IconButton icon="arrow_back" label="Back" onPress={onBack} />}
        <View style={[styles.titles, !onBack && styles.indentedTitles]}>
          <ThemedText role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {title}
          </ThemedText>
          <Subtitle numberOfLines={1}>{subtitle}</Subtitle>
        </View>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: "row", alignItems: "center", padding: SPACING.tiny },
  titles: { flex: 1 },
  indentedTitles: { paddingLeft: SPACING.gap },
});
