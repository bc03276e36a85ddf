import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnswersCard } from '@/components/answers/AnswersCard';
import { TourQueryView } from '@/components/tours/TourQueryView';
import { TourStats } from '@/components/tours/TourStats';
import { TourStopList } from '@/components/tours/TourStopList';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Overline } from '@/components/ui/Overline';
import { RingedIcon } from '@/components/ui/RingedIcon';
import { StackScreen } from '@/components/ui/StackScreen';
import { SPACING } from '@/config/theme';
import { useServices } from '@/context/ServicesContext';
import { RemembranceScope } from '@/context/ThemeContext';
import { useTourProgress, useTourRun } from '@/hooks/tourRun/useTourRun';
import type { Tour } from '@/types/api';
import { listVisitedStops, type TourProgress } from '@/utils/tourRun/tourProgress';

function TourEnd({ tour, progress }: { tour: Tour; progress: TourProgress | undefined }) {
  const { t } = useTranslation();
  const visitedCount = progress ? listVisitedStops(tour, progress).length : 0;
  const footer = (
    <ActionBar>
      <Button
        label={t('tourRun.closing.moreTours')}
        style={styles.button}
        onPress={() => router.dismissTo('/tours')}
      />
    </ActionBar>
  );
  return (
    <StackScreen backKind="close" fallbackHref="/tours" footer={footer}>
      <View style={styles.heading}>
        <RingedIcon name={tour.isSensitive ? 'leaf-outline' : 'footsteps-outline'} />
        <Overline>{t('tourRun.closing.overline')}</Overline>
        <AppText role="heading" variant="heading" isCentered>
          {tour.isSensitive ? t('tourRun.closing.remembranceTitle') : t('tourRun.closing.title')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {tour.title}
          {progress && `\n${t('tours.progress', { visitedCount, count: tour.stops.length })}`}
        </AppText>
      </View>
      {!tour.isSensitive && <TourStats tour={tour} />}
      <AnswersCard tour={tour} title={t('answers.heading')} />
      <TourStopList
        stops={tour.stops}
        progress={progress}
        isFinished
        onStopPress={(stop) => router.push(`/places/${stop.place.id}`)}
      />
    </StackScreen>
  );
}

export function TourEndScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { tourRun } = useServices();
  // Finishing clears the stored progress, so the screen keeps what it was opened with.
  const [progress] = useState(useTourProgress(id));
  // The tour may have been withdrawn during the walk.
  const [walkedTour] = useState(useTourRun()?.tour);

  // Finishing only now keeps the run screen intact until this one has replaced it.
  useEffect(() => void tourRun.finish(id), [id, tourRun]);

  const renderEnd = (tour: Tour) => (
    <RemembranceScope isActive={tour.isSensitive}>
      <TourEnd tour={tour} progress={progress} />
    </RemembranceScope>
  );
  if (walkedTour?.id === id) return renderEnd(walkedTour);
  return <TourQueryView tourId={id}>{renderEnd}</TourQueryView>;
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
