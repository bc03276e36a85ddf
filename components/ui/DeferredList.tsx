import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

import { useDeferredMount } from '@/hooks/useDeferredMount';

/** About two rows. A change of the data updates and measures every mounted row. */
const DRAW_DISTANCE = 200;

/**
 * A FlashList that fills its first screen in a transition. FlashList itself mounts those rows in
 * one blocking task, with a commit and a measurement for every few of them.
 */
export function DeferredList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) {
  const rowCount = props.data?.length ?? 0;
  const isMounted = useDeferredMount(rowCount > 0);
  // FlashList calls `onLoad` only once, and its handler needs all rows.
  const isPartial = !isMounted && rowCount > 1 && !props.onLoad;
  // From the height of one row, FlashList calculates how many others to mount.
  const partialProps = isPartial && {
    data: props.data?.slice(0, 1),
    ListFooterComponent: null,
    onEndReached: null,
  };
  return <FlashList drawDistance={DRAW_DISTANCE} {...props} {...partialProps} />;
}
