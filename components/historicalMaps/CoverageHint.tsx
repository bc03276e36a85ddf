import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { HistoricalMap } from '@/types/api';
import type { Coordinate } from '@/types/geo';

interface CoverageHintProps {
  historicalMap: HistoricalMap;
  /** Receives two opposite corners of the covered area. */
  onReturn(corners: Coordinate[]): void;
}

export function CoverageHint({ historicalMap: { year, bounds }, onReturn }: CoverageHintProps) {
  const { t } = useTranslation();
  const [west, south, east, north] = bounds;
  const corners = [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
  return (
    <Notice
      icon="layers-outline"
      message={t('historicalMaps.outOfView', { year })}
      action={{ label: t('historicalMaps.showCoveredArea'), onPress: () => onReturn(corners) }}
    />
  );
}
