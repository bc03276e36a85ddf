import { useTranslation } from 'react-i18next';

import { StatusView } from '@/components/ui/StatusView';
import { useFormatters } from '@/hooks/useFormatters';
import type { Coordinate } from '@/types/geo';
import type { WalkArea } from '@/types/walks';

interface TooFewPlacesProps {
  durationMin: number;
  nearestArea: WalkArea | null;
  onStartChange(position: Coordinate | null): void;
}

export function TooFewPlaces({ durationMin, nearestArea, onStartChange }: TooFewPlacesProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const title = t('walks.suggestion.tooFewTitle', { durationMin });
  if (!nearestArea) {
    return (
      <StatusView icon="footsteps-outline" title={title} message={t('walks.suggestion.noArea')} />
    );
  }
  return (
    <StatusView
      icon="footsteps-outline"
      title={title}
      message={t('walks.suggestion.nearestArea', {
        name: nearestArea.address ?? nearestArea.title,
        distance: formatDistance(nearestArea.distanceM),
      })}
      action={{
        label: t('walks.suggestion.startThere'),
        onPress: () => onStartChange(nearestArea.position),
      }}
      secondaryAction={{ label: t('walks.start.change'), onPress: () => onStartChange(null) }}
    />
  );
}
