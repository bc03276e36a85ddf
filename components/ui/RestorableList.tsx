import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';

import { DeferredList } from './DeferredList';

interface RestorableListProps<Item> extends FlashListProps<Item> {
  /** The topmost visible row when the list was last mounted. */
  getScrollIndex(): number;
  onScrollIndexChange(index: number): void;
}

/** A list that opens at the row at which the user left it. A hidden sheet unmounts its content. */
export function RestorableList<Item>({
  getScrollIndex,
  onScrollIndexChange,
  ...listProps
}: RestorableListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [initialIndex] = useState(getScrollIndex);
  const canRestore = initialIndex > 0 && initialIndex < (listProps.data?.length ?? 0);

  // With initialScrollIndex and rows of different heights, FlashList overlaps the first two rows.
  function restoreScrollPosition(): void {
    void listRef.current?.scrollToIndex({ index: initialIndex, animated: false });
  }

  return (
    <DeferredList
      {...listProps}
      ref={listRef}
      onViewableItemsChanged={({ viewableItems }) =>
        onScrollIndexChange(viewableItems[0]?.index ?? 0)
      }
      onLoad={canRestore ? restoreScrollPosition : undefined}
    />
  );
}
