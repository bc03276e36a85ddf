import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/types/api';
import { canShowPeriod } from '@/utils/canShowPeriod';
import { formatLifeDates, splitBirthName } from '@/utils/formatPerson';
import { joinLabels } from '@/utils/joinLabels';

import { useCategoryLookup } from './content/useTopics';
import { useFormatters } from './useFormatters';

/** The texts at the top of a place's page. */
export function usePlaceHeading(place: Schemas['PlaceContent']) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const { topic, categoryName } = useCategoryLookup()(place);
  const { person } = place;
  const period = canShowPeriod(place, topic)
    ? formatPeriod(place.periodStart, place.periodEnd)
    : null;
  const overline = joinLabels(period ?? topic?.shortTitle, categoryName);
  if (!person) return { period, overline, title: place.title, subtitle: undefined };

  const { name, birthName } = splitBirthName(place.title, person.birthName);
  const lines = [
    birthName && t('people.birthName', { name: birthName }),
    formatLifeDates(t, person),
  ];
  return { period, overline, title: name, subtitle: lines.filter(Boolean).join('\n') };
}
