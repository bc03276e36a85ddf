import { memo, useCallback } from 'react';
import Sortable, {
  type SortableGridProps,
  type SortableGridRenderItem,
} from 'react-native-sortables';

import { SORTABLE_LIST_PROPS } from '@/components/ui/sortableListProps';
import { SPACING } from '@/config/theme';
import type { City } from '@/types/api';
import type { DraftStop, TourScope } from '@/types/tourAuthoring';
import type { TourFigures } from '@/utils/tourAuthoring/tourFigures';
import { isStopValid } from '@/utils/tourAuthoring/validateTour';

import { DraftStopCard } from './DraftStopCard';

export interface SortableStopsProps {
  stops: DraftStop[];
  routedStops: TourFigures['stops'];
  scope: TourScope;
  limits: City['limits'];
  /** Scrolled while a stop is dragged to the edge of the screen. */
  scrollRef: SortableGridProps<DraftStop>['scrollableRef'];
  onOpen(stopId: string): void;
  onMove(fromIndex: number, toIndex: number): void;
}

/** Memoised, so that typing the title does not render 30 draggable rows. */
export const SortableStops = memo(function SortableStops({
  stops,
  routedStops,
  scope,
  limits,
  scrollRef,
  onOpen,
  onMove,
}: SortableStopsProps) {
  const renderItem = useCallback<SortableGridRenderItem<DraftStop>>(
    ({ item, index }) => (
      <DraftStopCard
        {...routedStops[index]}
        stop={item}
        number={index + 1}
        scope={scope}
        isValid={isStopValid(item, limits)}
        onPress={() => onOpen(item.id)}
        onMove={(offset) => onMove(index, index + offset)}
      />
    ),
    [routedStops, scope, limits, onOpen, onMove],
  );

  return (
    <Sortable.Grid
      {...SORTABLE_LIST_PROPS}
      data={stops}
      renderItem={renderItem}
      rowGap={SPACING.sm}
      scrollableRef={scrollRef}
      onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex)}
    />
  );
});
