import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../theme/metrics";
import { useContentPadding } from "./useContentPadding";
import { useRefreshControl } from "./useRefreshControl";
import { type KeyedItem, useStableOrder } from "./useStableOrder";

// By default, FlashList keeps a new first item above the viewport, and that is the item that needs attention.
const NO_SCROLL_ANCHORING = { disabled: true };

interface ListItem extends KeyedItem {
  readonly type: string;
  /** Leaves out the gap above the item, for a row that shares a surface with the previous one. */
  readonly continuesGroup?: boolean;
}

interface StableListProps<Item> {
  /** Read by screen readers. */
  readonly label: string;
  readonly items: readonly Item[];
  readonly renderItem: (item: Item) => ReactNode;
  readonly header: ReactNode;
  /** Fills the height that the items leave. */
  readonly footer: ReactNode;
  readonly onRefresh: () => Promise<unknown>;
  readonly onEndReached?: () => void;
}

/** A screen's virtualized list, which does not reorder during a touch. */
export function StableList<Item extends ListItem>({
  label,
  items,
  renderItem,
  header,
  footer,
  onRefresh,
  onEndReached,
}: StableListProps<Item>) {
  const { shownItems, touchProps } = useStableOrder(items);
  const { paddingTop, ...contentPadding } = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      {...touchProps}
      aria-label={label}
      data={shownItems}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <View style={!item.continuesGroup && styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={
        <View style={styles.header}>
          {/* The gap after this spacer completes the top padding, whether or not the header renders anything. */}
          <View style={{ height: paddingTop - SPACING.gap }} />
          {header}
        </View>
      }
      ListFooterComponent={<>{footer}</>}
      ListFooterComponentStyle={[styles.item, styles.fill]}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.fill, contentPadding]}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap },
  item: { paddingTop: SPACING.gap },
  fill: { flexGrow: 1 },
});
