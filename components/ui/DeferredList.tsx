import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { startTransition, useEffect, useState, type Ref } from 'react';

/** About two rows. A change of the data updates and measures every mounted row. */
const DRAW_DISTANCE = 200;
/** The row limit of each step. FlashList estimates the other rows' heights from the first row. */
const ROW_LIMITS = [1, 5, 9];

/**
 * A FlashList that fills its first screen from the top, with a few rows per transition. FlashList
 * itself mounts and measures all those rows in one blocking task.
 */
export function DeferredList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) {
  const [stepIndex, setStepIndex] = useState(0);
  const rowLimit = ROW_LIMITS[stepIndex] ?? Infinity;
  // FlashList calls `onLoad` only once, and its handler needs all rows.
  const isPartial = rowLimit < (props.data?.length ?? 0) && !props.onLoad;
  useEffect(() => {
    if (isPartial) startTransition(() => setStepIndex(stepIndex + 1));
  }, [isPartial, stepIndex]);

  const partialProps = isPartial && {
    data: props.data?.slice(0, rowLimit),
    ListFooterComponent: null,
    onEndReached: null,
  };
  return <FlashList drawDistance={DRAW_DISTANCE} {...props} {...partialProps} />;
}
