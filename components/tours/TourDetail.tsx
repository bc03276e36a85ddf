import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NavigateButton } from '@/components/navigation/NavigateButton';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { DeferredUpdate } from '@/components/ui/DeferredUpdate';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { Notice } from '@/components/ui/Notice';
import { Overline } from '@/components/ui/Overline';
import { RADIUS, SCREEN_PADDING, SPACING } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useTourProgress } from '@/hooks/tourRun/useTourRun';
import { useTourStart } from '@/hooks/tourRun/useTourStart';
import type { Tour, TourStop } from '@/types/api';
import { listVisitedStops } from '@/utils/tourRun/tourProgress';

import { StartStopRow } from './StartStopRow';
import { TourMap } from './TourMap';
import { TourOverview } from './TourOverview';
import { TourStopList } from './TourStopList';

const MAP_HEIGHT_FRACTION = 0.45;
const MAX_MAP_HEIGHT = 420;
/** Keeps the stops clear of the header's buttons. */
const MAP_TOP_INSET = 32;

interface TourDetailProps extends PropsWithChildren {
  tour: Tour;
  startLabel: string;
  /** True while a request is changing the stops. */
  isUpdating?: boolean;
  canChooseStart?: boolean;
  isStartDisabled?: boolean;
  headerActions?: ReactNode;
  footerAction?: ReactNode;
  moreActions?: ReactNode;
  renderStopAction?(stop: TourStop): ReactNode;
}

/** The screen of a tour or a walk. `children` follow the overview. */
export function TourDetail({ tour, isUpdating = false, children, ...props }: TourDetailProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const mapHeight = Math.min(useWindowDimensions().height * MAP_HEIGHT_FRACTION, MAX_MAP_HEIGHT);
  const progress = useTourProgress(tour.id);
  const tourStart = useTourStart(tour);
  const { startStop } = tourStart;
  const firstStop = startStop ?? tour.stops[0];
  const firstStopNumber = startStop ? tour.stops.indexOf(startStop) + 1 : 1;

  function getStartLabel(): string {
    if (startStop) return t('tours.startAt', { number: firstStopNumber });
    if (tourStart.isRunning) return t('tours.backToTour');
    return progress ? t('tours.resume') : props.startLabel;
  }

  const footer = (
    <>
      <ActionBar>
        <Button
          icon="play"
          label={getStartLabel()}
          disabled={props.isStartDisabled || tour.stops.length === 0}
          isLoading={isUpdating}
          style={styles.startButton}
          onPress={() => tourStart.requestStart(startStop && progress ? 'restart' : 'start')}
        />
        {props.footerAction}
      </ActionBar>
      <ConfirmSheet
        isVisible={tourStart.unconfirmedMode === 'start'}
        title={t('tours.switchTitle')}
        message={t('tours.switchMessage', { title: tourStart.runningTour?.title })}
        confirmLabel={t('tours.switchConfirm')}
        onConfirm={tourStart.confirmStart}
        onClose={tourStart.cancelStart}
      />
      <ConfirmSheet
        isVisible={tourStart.unconfirmedMode === 'restart'}
        isDestructive
        title={t('tours.restartTitle')}
        message={t('tours.restartMessage')}
        confirmLabel={t('tours.restartConfirm')}
        onConfirm={tourStart.confirmStart}
        onClose={tourStart.cancelStart}
      />
    </>
  );
  // The start of a tour and each arrival change this screen while the run screen covers it.
  return (
    <DeferredUpdate>
      <HeroScreen
        heroKind="map"
        title={tour.title}
        fallbackHref="/tours"
        right={props.headerActions}
        footer={footer}
      >
        {(scrollProps) => (
          <ScrollView {...scrollProps}>
            <View style={{ height: mapHeight }}>
              <TourMap
                tour={tour}
                visitedStopIds={progress?.visitedStopIds}
                isInteractive={false}
                insets={{ top: insets.top + MAP_TOP_INSET, bottom: RADIUS.sheet }}
              />
            </View>
            <View style={styles.sheet}>
              <TourOverview tour={tour} />
              {children}
              {progress && !props.isStartDisabled && (
                <Notice
                  icon="footsteps-outline"
                  message={t('tours.progress', {
                    visitedCount: listVisitedStops(tour, progress).length,
                    count: tour.stops.length,
                  })}
                  action={{
                    label: t('tours.restart'),
                    onPress: () => tourStart.requestStart('restart'),
                  }}
                />
              )}
              {props.canChooseStart && tour.stops.length > 1 && (
                <StartStopRow
                  stops={tour.stops}
                  startStop={startStop}
                  onChange={tourStart.setStartStopId}
                />
              )}
              <DeferredMount>
                <View>
                  <Overline role="heading">{t('tours.stopsHeading')}</Overline>
                  <TourStopList
                    stops={tour.stops}
                    progress={progress}
                    renderStopAction={props.renderStopAction}
                    onStopPress={(stop) => router.push(`/places/${stop.place.id}`)}
                  />
                </View>
                {firstStop && (
                  <NavigateButton
                    place={firstStop.place}
                    variant="secondary"
                    label={t('navigation.navigateToStop', { number: firstStopNumber })}
                  />
                )}
                {props.moreActions}
              </DeferredMount>
            </View>
          </ScrollView>
        )}
      </HeroScreen>
    </DeferredUpdate>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    gap: SPACING.lg,
    marginTop: -RADIUS.sheet,
    padding: SCREEN_PADDING,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  // Takes nearly all spare width. The download button grows only on a row of its own.
  startButton: { flexGrow: 100 },
}));
