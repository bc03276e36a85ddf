import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlaceThumbnail } from '@/components/places/PlaceThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/config/theme';
import { RemembranceScope } from '@/context/ThemeContext';
import { useTourRun } from '@/hooks/tourRun/useTourRun';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { PlayButton } from './PlayButton';
import { StopPositionLabel } from './StopPositionLabel';

export function MiniPlayer() {
  const { t } = useTranslation();
  const run = useTourRun();
  const hasLargeText = useHasLargeText();
  if (!run) return null;
  const { place } = run.stop;
  return (
    <RemembranceScope isActive={run.tour.isSensitive}>
      <Card isFloating style={styles.card}>
        <Touchable
          aria-label={t('tourRun.open', { title: place.title })}
          style={styles.link}
          onPress={() => router.navigate(`/tours/${run.tour.id}/run`)}
        >
          <PlaceThumbnail place={place} size={48} />
          <View style={[styles.text, hasLargeText && styles.withoutThumbnail]}>
            <StopPositionLabel run={run} numberOfLines={1} />
            <AppText variant="rowTitle" numberOfLines={1}>
              {place.title}
            </AppText>
          </View>
        </Touchable>
        <PlayButton stopId={run.stop.id} />
      </Card>
    </RemembranceScope>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  withoutThumbnail: { paddingLeft: SPACING.sm },
});
