import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchPanel } from '@/components/search/SearchPanel';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Overline } from '@/components/ui/Overline';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/config/theme';
import type { EditedTour, TourEdits } from '@/hooks/tourAuthoring/useTourEdits';
import { useTourErrorMessage } from '@/hooks/tourAuthoring/useTourErrorMessage';
import type { SearchHit } from '@/types/api';
import type { StopPlace } from '@/utils/tourAuthoring/tourContent';
import type { TourFigures } from '@/utils/tourAuthoring/tourFigures';
import { findMissedDurationLimit } from '@/utils/tourAuthoring/validateTour';

import { ShortestOrderButton } from './ShortestOrderButton';
import { SortableStops, type SortableStopsProps } from './SortableStops';
import { StopSheet } from './StopSheet';
import { TourFiguresRow } from './TourFiguresRow';
import { getEditorPath } from './tourPaths';

interface StopsSectionProps extends Pick<SortableStopsProps, 'scrollRef'> {
  editedTour: EditedTour;
  edits: TourEdits;
  figures: TourFigures;
  isRouting: boolean;
}

export function StopsSection({
  editedTour,
  edits,
  figures,
  isRouting,
  scrollRef,
}: StopsSectionProps) {
  const { t } = useTranslation();
  const { getDurationMessage } = useTourErrorMessage();
  const { id, scope } = editedTour;
  const { stops } = editedTour.content;
  const { limits } = editedTour.city;
  const [openStopId, setOpenStopId] = useState<string | null>(null);
  const [isSearching, setIsSearching] = useState(false);
  const [repeatedPlace, setRepeatedPlace] = useState<StopPlace | null>(null);
  const repeatedIndex = stops.findIndex(({ placeId }) => placeId === repeatedPlace?.id);
  const openStop = stops.find((stop) => stop.id === openStopId);
  const hasDurationRule = scope === 'curated' && stops.length >= limits.tourMinStops;
  const missedLimit = hasDurationRule ? findMissedDurationLimit(figures.durationMin, limits) : null;

  function addSearchHit(hit: SearchHit): void {
    setIsSearching(false);
    if (!hit.placeId) return;
    const place = { ...hit, id: hit.placeId };
    const isRepeated = stops.some(({ placeId }) => placeId === place.id);
    setRepeatedPlace(isRepeated ? place : null);
    if (!isRepeated) edits.addStop(place);
  }

  function addRepeatedPlace(place: StopPlace): void {
    setRepeatedPlace(null);
    edits.addStop(place);
  }

  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Overline role="heading">
          {stops.length > 0
            ? t('tours.stopCount', { count: stops.length })
            : t('tours.stopsHeading')}
        </Overline>
        <TourFiguresRow figures={figures} />
      </View>
      {stops.length === 0 ? (
        <AppText color="textSecondary">{t('tourAuthoring.stops.empty')}</AppText>
      ) : (
        <SortableStops
          stops={stops}
          routedStops={figures.stops}
          scope={scope}
          limits={limits}
          scrollRef={scrollRef}
          onOpen={setOpenStopId}
          onMove={edits.moveStop}
        />
      )}
      {repeatedPlace && repeatedIndex !== -1 && (
        <Notice
          tone="warning"
          message={t('tourAuthoring.stops.repeated', {
            title: repeatedPlace.title,
            number: repeatedIndex + 1,
          })}
          action={{
            label: t('tourAuthoring.picker.addAgain'),
            onPress: () => addRepeatedPlace(repeatedPlace),
          }}
        />
      )}
      {stops.length < limits.tourMaxStops ? (
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            icon="map-outline"
            label={t('tourAuthoring.stops.fromMap')}
            style={styles.button}
            onPress={() => router.push(`${getEditorPath(scope, id)}/map`)}
          />
          <Button
            variant="secondary"
            icon="search"
            label={t('tourAuthoring.stops.search')}
            style={styles.button}
            onPress={() => setIsSearching(true)}
          />
        </View>
      ) : (
        <AppText variant="secondary">
          {t('tourAuthoring.stops.full', { max: limits.tourMaxStops })}
        </AppText>
      )}
      <ShortestOrderButton stops={stops} distanceM={figures.distanceM} edits={edits} />
      {figures.isEstimate && !isRouting && (
        <AppText variant="secondary">{t('tourAuthoring.stops.estimateHint')}</AppText>
      )}
      {missedLimit !== null && (
        <Notice
          tone="warning"
          icon="time-outline"
          message={getDurationMessage(figures.durationMin, missedLimit)}
        />
      )}
      <Sheet
        isVisible={isSearching}
        isScrollable={false}
        title={t('tourAuthoring.stops.searchTitle')}
        onClose={() => setIsSearching(false)}
      >
        <SearchPanel scope="places" onSelect={addSearchHit} />
      </Sheet>
      {openStop && (
        <StopSheet
          editedTour={editedTour}
          stop={openStop}
          edits={edits}
          onClose={() => setOpenStopId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
