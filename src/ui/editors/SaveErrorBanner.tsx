import { StyleSheet, View } from "react-native";

import { Banner } from "../components/Banner";
import { SPACING } from "../theme/metrics";

/** Goes above an editor's scroll view, because the header's Save can be pressed at any scroll position. */
export function SaveErrorBanner({ message }: { readonly message: string | undefined }) {
  if (!message) return null;
  return (
    <View style={styles.container}>
      <Banner tone="danger" icon="error" title="Not saved" message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.gap, paddingBottom: SPACING.tiny },
});
