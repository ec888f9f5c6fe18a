import { FlashList } from "@shopify/flash-list";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../theme/metrics";
import { LayoutShiftGuard } from "./LayoutShiftGuard";
import { useContentPadding } from "./useContentPadding";
import { useRefreshControl } from "./useRefreshControl";
import { type KeyedItem, useStableOrder } from "./useStableOrder";

// By default, FlashList keeps a new first item above the viewport, and that is the item that needs attention.
const NO_SCROLL_ANCHORING = { disabled: true };

// As an item, a header that grows changes the layout of each cell below it, which the cell's guard detects.
const HEADER_ITEM = "listHeader" as const;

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
  const data = useMemo(() => [HEADER_ITEM, ...shownItems], [shownItems]);
  const { paddingTop, ...contentPadding } = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);

  function renderCellContent({ item }: { readonly item: Item | typeof HEADER_ITEM }) {
    if (item !== HEADER_ITEM) return <View style={!item.continuesGroup && styles.item}>{renderItem(item)}</View>;
    return (
      <View style={styles.header}>
        {/* The gap after this spacer completes the top padding, whether or not the header renders anything. */}
        <View style={{ height: paddingTop - SPACING.gap }} />
        {header}
      </View>
    );
  }

  return (
    <FlashList
      {...touchProps}
      aria-label={label}
      data={data}
      keyExtractor={(item) => (item === HEADER_ITEM ? item : item.key)}
      getItemType={(item) => (item === HEADER_ITEM ? item : item.type)}
      renderItem={renderCellContent}
      CellRendererComponent={LayoutShiftGuard}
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
