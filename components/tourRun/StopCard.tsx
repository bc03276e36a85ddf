import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlaceThumbnail } from '@/components/places/PlaceThumbnail';
import { SameAddressNames } from '@/components/places/SameAddressNames';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/config/theme';
import { useServices } from '@/context/ServicesContext';
import type { TourRunView } from '@/hooks/tourRun/useTourRun';

import { StopPositionLabel } from './StopPositionLabel';
import { TranscriptSheet } from './TranscriptSheet';

export function StopCard({ run, hasThumbnail }: { run: TourRunView; hasThumbnail: boolean }) {
  const { t } = useTranslation();
  const { tourRun } = useServices();
  const { stop } = run;
  // The sheet keeps its own stop, since an arrival changes the card behind it.
  const [transcript, setTranscript] = useState({ stop, isVisible: false });

  function closeTranscript() {
    setTranscript({ ...transcript, isVisible: false });
    tourRun.markTranscriptRead(transcript.stop);
  }

  return (
    <>
      <Touchable style={styles.card} onPress={() => setTranscript({ stop, isVisible: true })}>
        {hasThumbnail && <PlaceThumbnail place={stop.place} size={76} />}
        <View style={styles.text}>
          <StopPositionLabel run={run} />
          <AppText variant="cardTitle" numberOfLines={2}>
            {stop.place.title}
          </AppText>
          <SameAddressNames place={stop.place} />
          <AppText variant="secondary" style={styles.link}>
            {stop.transcript ? t('tourRun.readTranscript') : t('tourRun.readText')}
          </AppText>
        </View>
      </Touchable>
      {stop.note ? (
        <Notice icon="school-outline" title={t('tourRun.note')} message={stop.note} />
      ) : null}
      <TranscriptSheet {...transcript} onClose={closeTranscript} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  link: { textDecorationLine: 'underline' },
});
