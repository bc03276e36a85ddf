import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/context/ServicesContext';
import type { TourEdits } from '@/hooks/tourAuthoring/useTourEdits';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { fetchStopOrder } from '@/services/api/walks';
import type { DraftStop } from '@/types/tourAuthoring';
import { isEqualValue } from '@/utils/saving/isEqualValue';

/** Two stops are equally far apart in either order. */
const MIN_STOP_COUNT = 3;

const listIds = (stops: DraftStop[]) => stops.map(({ id }) => id);

interface ShortestOrderButtonProps {
  stops: DraftStop[];
  distanceM: number;
  edits: TourEdits;
}

/** Offers Undo in its place until the order of the stops changes again. */
export function ShortestOrderButton({ stops, distanceM, edits }: ShortestOrderButtonProps) {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  const { formatDistance } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { data, error, isPending, mutate, reset } = useMutation({
    async mutationFn(previous: { stops: DraftStop[]; distanceM: number }) {
      const placeIds = previous.stops.map(({ placeId }) => placeId);
      const { indexes } = await fetchStopOrder(apiClient, { placeIds });
      const previousIds = listIds(previous.stops);
      const stopIds = indexes.flatMap((index) => previousIds[index] ?? []);
      return { stopIds, previousIds, previousDistanceM: previous.distanceM };
    },
  });

  function shortenOrder(): void {
    mutate(
      { stops, distanceM },
      { onSuccess: ({ previousIds, stopIds }) => edits.reorderStops(previousIds, stopIds) },
    );
  }

  if (stops.length < MIN_STOP_COUNT) return null;
  if (!data || !isEqualValue(data.stopIds, listIds(stops))) {
    return (
      <>
        <Button
          variant="secondary"
          icon="swap-vertical"
          label={t('walks.order.shorten')}
          isLoading={isPending}
          onPress={shortenOrder}
        />
        <FieldError message={error && getErrorMessage(error)} />
      </>
    );
  }
  if (isEqualValue(data.stopIds, data.previousIds)) {
    return <Notice tone="success" message={t('walks.order.unchanged')} />;
  }
  return (
    <Notice
      tone="success"
      message={t('walks.order.applied', { distance: formatDistance(data.previousDistanceM) })}
      action={{
        label: t('common.undo'),
        onPress() {
          edits.reorderStops(data.stopIds, data.previousIds);
          reset();
        },
      }}
    />
  );
}
