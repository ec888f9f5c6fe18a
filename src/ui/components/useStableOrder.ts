import { useEffect, useMemo, useState } from "react";

// Covers the gap between a scroll or a tap and the next tap.
const RELEASE_DELAY_MS = 1_000;
// A touch whose target unmounts sends no end event, which must not hide new items permanently.
const TOUCH_TIMEOUT_MS = 5_000;

export interface KeyedItem {
  readonly key: string;
}

/** Returns `items` in the order that they had when the current touch began, and the props that detect the touch. */
export function useStableOrder<Item extends KeyedItem>(items: readonly Item[]) {
  const [lock, setLock] = useState<{ items: readonly Item[]; timeoutMs: number } | null>(null);
  const shownItems = useMemo(() => (lock ? applyLockedOrder(lock.items, items) : items), [lock, items]);

  useEffect(() => {
    if (!lock) return;
    const timer = setTimeout(() => setLock(null), lock.timeoutMs);
    return () => clearTimeout(timer);
  }, [lock]);

  const handleStart = () => setLock({ items: shownItems, timeoutMs: TOUCH_TIMEOUT_MS });
  const handleEnd = () => setLock({ items: shownItems, timeoutMs: RELEASE_DELAY_MS });
  return {
    shownItems,
    touchProps: {
      onTouchStart: handleStart,
      onScrollBeginDrag: handleStart,
      onTouchEnd: handleEnd,
      onTouchCancel: handleEnd,
      onScrollEndDrag: handleEnd,
    },
  };
}

/** Each item keeps its index and gets its current content. New items at the end move nothing, so they are included. */
function applyLockedOrder<Item extends KeyedItem>(lockedItems: readonly Item[], items: readonly Item[]): Item[] {
  const itemsByKey = new Map(items.map((item) => [item.key, item]));
  const lockedKeys = new Set(lockedItems.map(({ key }) => key));
  const lastLockedIndex = items.findLastIndex(({ key }) => lockedKeys.has(key));
  return [...lockedItems.map((item) => itemsByKey.get(item.key) ?? item), ...items.slice(lastLockedIndex + 1)];
}
