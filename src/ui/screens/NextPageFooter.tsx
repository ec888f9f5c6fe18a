import { StyleSheet, View } from "react-native";

import { getErrorMessage } from "../../app/errors/errorMessages";
import type { PagedQuery } from "../../app/query/useNextPageRequest";
import { Banner } from "../components/Banner";
import { Spinner } from "../components/Spinner";
import { SPACING } from "../theme/metrics";

/** The end of a paged list: a spinner while pages remain, or the cause of a failure with Retry. */
export function NextPageFooter({ query }: { readonly query: PagedQuery }) {
  if (!query.hasNextPage) return null;
  if (query.isError && !query.isFetching) {
    const action = { label: "Retry", onPress: () => void query.fetchNextPage() };
    return (
      <View style={styles.footer}>
        <Banner tone="warning" title="Couldn’t load more" message={getErrorMessage(query.error)} action={action} />
      </View>
    );
  }
  return (
    <View style={[styles.footer, styles.centered]}>
      <Spinner label="Loading more" />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.screen },
  centered: { alignItems: "center" },
});
