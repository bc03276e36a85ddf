import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QuestionCard } from '@/components/answers/QuestionCard';
import { MuteButton } from '@/components/navigation/MuteButton';
import { TourMap } from '@/components/tours/TourMap';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { DeferredUpdate } from '@/components/ui/DeferredUpdate';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { WalkRunNotices } from '@/components/walks/WalkRunNotices';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_PADDING, SPACING } from '@/config/theme';
import { useServices } from '@/context/ServicesContext';
import { createThemedStyles, RemembranceScope } from '@/context/ThemeContext';
import { useLocationWatch } from '@/hooks/location/useLocation';
import { useStopPictures } from '@/hooks/tourRun/useStopPictures';
import { useArrivalAnnouncement, useTourRun, type TourRunView } from '@/hooks/tourRun/useTourRun';
import { useGoBack } from '@/hooks/useGoBack';
import { findImagePair } from '@/utils/findImagePair';

import { FinishButton } from './FinishButton';
import { NextStopCard } from './NextStopCard';
import { PlaybackPosition } from './PlaybackPosition';
import { PlayerControls } from './PlayerControls';
import { StopCard } from './StopCard';
import { StopListButton } from './StopListButton';
import { StopPictures } from './StopPictures';
import { StopProgressBar } from './StopProgressBar';
import { TrackingNotice } from './TrackingNotice';

function RunMap({ run: { tour, progress, stop, stopIndex } }: { run: TourRunView }) {
  const { tourRun } = useServices();
  const insets = useSafeAreaInsets();
  const adjacentLegPoints = useMemo(() => {
    const stops = tour.stops.slice(Math.max(0, stopIndex - 1), stopIndex + 2);
    // A walk's route can begin before its first stop and continue after its last.
    const startIndex = tour.stops[stopIndex - 1]?.polylineIndex ?? 0;
    const endIndex = tour.stops[stopIndex + 1]?.polylineIndex ?? tour.polyline.length;
    return [...stops.map(({ place }) => place), ...tour.polyline.slice(startIndex, endIndex + 1)];
  }, [tour.stops, tour.polyline, stopIndex]);

  function selectStopById(stopId: string) {
    const pressedStop = tour.stops.find(({ id }) => id === stopId);
    if (pressedStop) tourRun.selectStop(pressedStop);
  }

  return (
    <TourMap
      tour={tour}
      currentStopId={stop.id}
      visitedStopIds={progress.visitedStopIds}
      fitPoints={adjacentLegPoints}
      hasHistoricalLayer
      insets={{ top: insets.top + MIN_TOUCH_SIZE, bottom: RADIUS.sheet }}
      onMarkerPress={selectStopById}
    />
  );
}

function RunningTour({ run }: { run: TourRunView }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack('/tours');
  const pictures = useStopPictures(run.stop);
  const buttonVariant = pictures.isVisible ? 'onPicture' : 'floating';
  useLocationWatch();
  useArrivalAnnouncement(run);

  return (
    <Screen isFullBleed>
      <DeferredMount>
        <DeferredUpdate>
          <View style={[styles.stage, pictures.isVisible && styles.pictureStage]}>
            {/* A narration may already play, so the player's controls come first. */}
            <DeferredMount>
              <View aria-hidden={pictures.isVisible} style={styles.map}>
                <RunMap run={run} />
              </View>
              {pictures.isVisible && (
                <StopPictures
                  key={run.stop.id}
                  images={pictures.images}
                  pair={findImagePair(run.stop.place)}
                />
              )}
            </DeferredMount>
          </View>
        </DeferredUpdate>
      </DeferredMount>
      <View style={[styles.header, { top: insets.top + SPACING.sm }]}>
        <IconButton
          variant={buttonVariant}
          icon="chevron-down"
          label={t('tourRun.minimize')}
          onPress={goBack}
        />
        <View style={styles.headerActions}>
          {!pictures.isVisible && <MuteButton />}
          {pictures.images.length > 0 && (
            <IconButton
              variant={buttonVariant}
              icon={pictures.isVisible ? 'map-outline' : 'images-outline'}
              label={t(pictures.isVisible ? 'tourRun.showMap' : 'tourRun.showPictures')}
              onPress={pictures.toggle}
            />
          )}
          <StopListButton run={run} variant={buttonVariant} />
        </View>
      </View>
      <DeferredMount>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.panel}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}
        >
          <StopProgressBar run={run} />
          <StopCard run={run} hasThumbnail={!pictures.isVisible} />
          <View>
            <PlaybackPosition run={run} />
            <PlayerControls run={run} />
          </View>
          <TrackingNotice run={run} />
          <QuestionCard tour={run.tour} stop={run.stop} />
          <NextStopCard run={run} />
          <WalkRunNotices run={run} />
          <FinishButton run={run} />
        </ScrollView>
      </DeferredMount>
    </Screen>
  );
}

/** Shown when the tour is not running: it was ended, or the screen was opened by a link. */
function RedirectToDetail({ tourId }: { tourId: string }) {
  useFocusEffect(useCallback(() => router.dismissTo(`/tours/${tourId}`), [tourId]));
  return <Screen />;
}

export function TourRunScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const run = useTourRun();
  if (run?.tour.id !== id) return <RedirectToDetail tourId={id} />;
  return (
    <RemembranceScope isActive={run.tour.isSensitive}>
      <RunningTour run={run} />
    </RemembranceScope>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stage: { flex: 1, minHeight: '34%', backgroundColor: colors.surfaceMuted },
  pictureStage: { minHeight: '48%' },
  map: { flex: 1 },
  headerActions: { flexDirection: 'row', gap: SPACING.sm },
  header: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  panel: {
    flexGrow: 0,
    marginTop: -RADIUS.sheet,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  content: { gap: SPACING.md, padding: SCREEN_PADDING },
}));
