import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlaceThumbnail } from '@/components/places/PlaceThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/config/theme';
import type { TourRun } from '@/hooks/tourRun/useTourRun';

import { StopPositionLabel } from './StopPositionLabel';
import { TranscriptSheet } from './TranscriptSheet';

export function StopCard({ run }: { run: TourRun }) {
  const { t } = useTranslation();
  const [isTranscriptVisible, setIsTranscriptVisible] = useState(false);
  const { stop } = run;
  return (
    <>
      <Touchable style={styles.card} onPress={() => setIsTranscriptVisible(true)}>
        <PlaceThumbnail place={stop.place} size={76} />
        <View style={styles.text}>
          <StopPositionLabel run={run} />
          <AppText variant="cardTitle" numberOfLines={2}>
            {stop.place.title}
          </AppText>
          <AppText variant="secondary" style={styles.link}>
            {stop.transcript ? t('tourRun.readTranscript') : t('tourRun.readText')}
          </AppText>
        </View>
      </Touchable>
      {stop.note ? (
        <Notice icon="school-outline" title={t('tourRun.note')} message={stop.note} />
      ) : null}
      <TranscriptSheet
        stop={stop}
        isVisible={isTranscriptVisible}
        onClose={() => setIsTranscriptVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  link: { textDecorationLine: 'underline' },
});
