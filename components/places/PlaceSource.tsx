import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ExternalLink } from '@/components/ui/ExternalLink';
import { Section } from '@/components/ui/Section';
import type { Place } from '@/types/api';

export function PlaceSource({ credit, sourceUrl }: Pick<Place, 'credit' | 'sourceUrl'>) {
  const { t } = useTranslation();
  if (!credit && !sourceUrl) return null;
  return (
    <Section title={t('places.source')}>
      <View>
        {credit ? <AppText variant="secondary">{credit}</AppText> : null}
        {sourceUrl ? <ExternalLink label={t('places.openSource')} url={sourceUrl} /> : null}
      </View>
    </Section>
  );
}
