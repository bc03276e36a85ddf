import { useTranslation } from 'react-i18next';

import { StatusView } from '@/components/ui/StatusView';
import { useTopics } from '@/hooks/content/useTopics';
import { usePlaceFilter } from '@/hooks/placeFilter/usePlaceFilter';
import { useFormatters } from '@/hooks/useFormatters';
import { useSetPreferences } from '@/hooks/usePreferences';
import type { Coordinate } from '@/types/geo';
import { EMPTY_FILTER } from '@/types/placeFilter';
import type { WalkArea } from '@/types/walks';
import { countRestrictions } from '@/utils/placeFilter/matchFilter';

interface TooFewPlacesProps {
  durationMin: number;
  nearestArea: WalkArea | null;
  onStartChange(position: Coordinate | null): void;
}

export function TooFewPlaces({ durationMin, nearestArea, onStartChange }: TooFewPlacesProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const setPreferences = useSetPreferences();
  const isFiltered = countRestrictions(usePlaceFilter(), useTopics().data ?? []) > 0;
  const statusProps = {
    icon: 'footsteps-outline',
    title: t('walks.suggestion.tooFewTitle', { durationMin }),
  } as const;
  const fallbackAction = isFiltered
    ? { label: t('placeFilter.resetFilter'), onPress: () => setPreferences(EMPTY_FILTER) }
    : { label: t('walks.start.change'), onPress: () => onStartChange(null) };

  if (!nearestArea) {
    const message = t(isFiltered ? 'walks.suggestion.filtered' : 'walks.suggestion.noArea');
    return <StatusView {...statusProps} message={message} action={fallbackAction} />;
  }
  return (
    <StatusView
      {...statusProps}
      message={t('walks.suggestion.nearestArea', {
        name: nearestArea.address ?? nearestArea.title,
        distance: formatDistance(nearestArea.distanceM),
      })}
      action={{
        label: t('walks.suggestion.startThere'),
        onPress: () => onStartChange(nearestArea.position),
      }}
      secondaryAction={fallbackAction}
    />
  );
}
