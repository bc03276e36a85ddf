import type { FlashListProps } from '@shopify/flash-list';
import { useState } from 'react';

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
  const [initialIndex] = useState(getScrollIndex);
  const canRestore = initialIndex > 0 && initialIndex < (listProps.data?.length ?? 0);
  return (
    <DeferredList
      {...listProps}
      onViewableItemsChanged={({ viewableItems }) =>
        onScrollIndexChange(viewableItems[0]?.index ?? 0)
      }
      initialScrollIndex={canRestore ? initialIndex : undefined}
    />
  );
}
