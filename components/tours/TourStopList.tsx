import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlaceThumbnail } from '@/components/places/PlaceThumbnail';
import { SameAddressNames } from '@/components/places/SameAddressNames';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/config/theme';
import { RemembranceScope } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';
import type { TourStop } from '@/types/api';
import { getStopState, getStopStatus, type TourProgress } from '@/utils/tourRun/tourProgress';

import { StopNumber } from './StopNumber';
import { StopTexts } from './StopTexts';

interface TourStopListProps {
  stops: TourStop[];
  currentStopId?: string;
  progress?: TourProgress;
  /** The tour is over, so an open stop was missed. */
  isFinished?: boolean;
  /** A control beside each row. */
  renderStopAction?(stop: TourStop): ReactNode;
  onStopPress(stop: TourStop): void;
}

export function TourStopList({
  stops,
  currentStopId,
  progress,
  isFinished = false,
  renderStopAction,
  onStopPress,
}: TourStopListProps) {
  const { t } = useTranslation();
  const { formatClock, formatDistance } = useFormatters();

  /** Null for a stop that was played, or is still ahead. */
  function describeStatus(stop: TourStop): string | null {
    const status = progress && getStopStatus(progress, stop);
    if (!status || status === 'played') return null;
    if (isFinished) return t(`tours.finishedStatus.${status}`);
    return status === 'unvisited' ? null : t(`tours.pendingStatus.${status}`);
  }

  function describeLeg(stop: TourStop, index: number): string {
    if (progress?.playedStopIds.includes(stop.id)) return t('tours.visited');
    if (index === 0 && stop.legDistanceM === 0) return t('tours.firstStop');
    const distance = formatDistance(stop.legDistanceM);
    return stop.isStraightLeg ? t('tours.straightLeg', { distance }) : distance;
  }

  function describeAudio({ audio }: TourStop): string {
    if (!audio) return t('tours.readAloud');
    return t('tours.audioLength', { length: formatClock(audio.durationSec ?? 0) });
  }

  return (
    <View>
      {stops.map((stop, index) => (
        <RemembranceScope key={stop.id} isActive={stop.place.isSensitive}>
          <View style={styles.item}>
            <Touchable style={styles.row} onPress={() => onStopPress(stop)}>
              <StopNumber
                number={index + 1}
                state={getStopState(stop.id, currentStopId, progress?.playedStopIds)}
              />
              <View style={styles.text}>
                <AppText variant="rowTitle">{stop.place.title}</AppText>
                <SameAddressNames place={stop.place} />
                {stop.place.address ? (
                  <AppText variant="secondary">{stop.place.address}</AppText>
                ) : null}
                <AppText variant="secondary">
                  {describeLeg(stop, index)} · {describeAudio(stop)}
                </AppText>
                {describeStatus(stop) ? (
                  <AppText variant="secondaryStrong" color="accentText">
                    {describeStatus(stop)}
                  </AppText>
                ) : null}
              </View>
              <PlaceThumbnail place={stop.place} size={52} />
            </Touchable>
            {renderStopAction?.(stop)}
          </View>
          <StopTexts note={stop.note} question={isFinished ? null : stop.question} />
        </RemembranceScope>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
