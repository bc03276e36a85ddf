import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Section } from '@/components/ui/Section';
import { useFormatters } from '@/hooks/useFormatters';
import { useLanguage } from '@/hooks/useLanguage';
import type { Place } from '@/types/api';
import { joinLabels } from '@/utils/joinLabels';

export function PlaceTours({ tours }: Pick<Place, 'tours'>) {
  const { t } = useTranslation();
  const router = useRouter();
  const language = useLanguage();
  const { formatDuration } = useFormatters();
  if (tours.length === 0) return null;
  return (
    <Section title={t('places.linkedTours', { count: tours.length })}>
      <ListSection>
        {tours.map((tour) => (
          <ListRow
            key={tour.id}
            icon="headset-outline"
            title={tour.title}
            subtitle={joinLabels(
              t('places.stopPosition', { number: tour.stopNumber, total: tour.stopCount }),
              formatDuration(tour.durationMin),
              tour.language === language ? null : t(`common.languageNames.${tour.language}`),
            )}
            onPress={() => router.push(`/tours/${tour.id}`)}
          />
        ))}
      </ListSection>
    </Section>
  );
}
