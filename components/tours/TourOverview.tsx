import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Overline } from '@/components/ui/Overline';
import { SPACING } from '@/config/theme';
import { useTopic } from '@/hooks/content/useTopics';
import { useTourKindLabel } from '@/hooks/tours/useTourKindLabel';
import { useLanguage } from '@/hooks/useLanguage';
import type { Tour } from '@/types/api';
import { joinLabels } from '@/utils/joinLabels';

import { TourStats } from './TourStats';

export function TourOverview({ tour }: { tour: Tour }) {
  const { t } = useTranslation();
  const topic = useTopic(tour.topicId);
  const kindLabel = useTourKindLabel(tour);
  const languageLabel =
    useLanguage() === tour.language ? null : t(`tours.inLanguage.${tour.language}`);
  return (
    <>
      <View style={styles.heading}>
        <Overline dotColor={topic?.color} color="textSecondary">
          {joinLabels(topic?.shortTitle, kindLabel, languageLabel)}
        </Overline>
        <AppText role="heading" variant="heading">
          {tour.title}
        </AppText>
      </View>
      <TourStats tour={tour} />
      {tour.description ? <AppText color="textSecondary">{tour.description}</AppText> : null}
      {tour.isSensitive && <Notice icon="leaf-outline" message={t('tours.remembrance')} />}
      {tour.stops.length === 0 && <Notice tone="warning" message={t('tours.noStops')} />}
    </>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.xs } });
