import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { Overline } from '@/components/ui/Overline';
import { SPACING } from '@/config/theme';
import { RemembranceScope } from '@/context/ThemeContext';
import { useTopic } from '@/hooks/content/useTopics';
import { useDownload } from '@/hooks/downloads/useDownloads';
import { useIsDownloadOutdated } from '@/hooks/downloads/useTourDownload';
import { useTourProgress } from '@/hooks/tourRun/useTourRun';
import { useTourKindLabel } from '@/hooks/tours/useTourKindLabel';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { TourSummary } from '@/types/api';
import { joinLabels } from '@/utils/joinLabels';

import { TourCover } from './TourCover';

interface TourCardProps {
  tour: TourSummary;
  /** From the visitor to the first stop. */
  startDistanceM?: number;
}

function TourOverline({ tour, startDistanceM }: TourCardProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const topic = useTopic(tour.topicId);
  const kindLabel = useTourKindLabel(tour);
  const progress = useTourProgress(tour.id);
  const download = useDownload(tour.id);
  const isOutdated = useIsDownloadOutdated(tour);
  const startLabel =
    startDistanceM === undefined
      ? null
      : t('tours.startsAway', { distance: formatDistance(startDistanceM) });
  if (isOutdated)
    return <Overline>{joinLabels(t('downloads.updateAvailable'), startLabel)}</Overline>;
  if (progress) return <Overline>{t('tours.inProgress')}</Overline>;
  if (download)
    return <Overline color="success">{joinLabels(t('downloads.downloaded'), startLabel)}</Overline>;
  return (
    <Overline dotColor={topic?.color} color="textSecondary">
      {startLabel ?? kindLabel}
    </Overline>
  );
}

export function TourCard({ tour, startDistanceM }: TourCardProps) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  const hasLargeText = useHasLargeText();
  return (
    <RemembranceScope isActive={tour.isSensitive}>
      <Card isPadded={false} style={styles.card} onPress={() => router.push(`/tours/${tour.id}`)}>
        {!hasLargeText && <TourCover tour={tour} />}
        <View style={styles.details}>
          <View style={styles.heading}>
            <TourOverline tour={tour} startDistanceM={startDistanceM} />
            <AppText variant="rowTitle" numberOfLines={3}>
              {tour.title}
            </AppText>
          </View>
          <View style={styles.stats}>
            <IconLabel icon="time-outline" label={formatDuration(tour.durationMin)} />
            <IconLabel icon="walk-outline" label={formatDistance(tour.distanceM)} />
            <IconLabel
              icon="location-outline"
              label={t('tours.stopCount', { count: tour.stopCount })}
            />
          </View>
        </View>
      </Card>
    </RemembranceScope>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', minHeight: 120 },
  details: { flex: 1, justifyContent: 'space-between', gap: SPACING.md, padding: SPACING.md },
  heading: { gap: SPACING.xs },
  stats: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.xs },
});
