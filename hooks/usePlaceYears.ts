import { useTranslation } from 'react-i18next';

import type { PlaceListItem } from '@/types/api';
import { formatLifeYears } from '@/utils/formatPerson';

import { useFormatters } from './useFormatters';

/** A site's period, or a person's own years: a period beside a name would read as a lifespan. */
export function usePlaceYears(place: PlaceListItem): string | null {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  return place.kind === 'person'
    ? formatLifeYears(t, place)
    : formatPeriod(place.periodStart, place.periodEnd);
}
