import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LongTextField } from '@/components/forms/LongTextField';
import { Button } from '@/components/ui/Button';
import { Overline } from '@/components/ui/Overline';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/config/theme';
import { useStopRemoval } from '@/hooks/tourAuthoring/useStopRemoval';
import type { EditedTour, TourEdits } from '@/hooks/tourAuthoring/useTourEdits';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { DraftStop } from '@/types/tourAuthoring';

import { StopAudioField } from './StopAudioField';

interface StopSheetProps {
  editedTour: EditedTour;
  stop: DraftStop;
  edits: TourEdits;
  onClose(): void;
}

/** Every change applies at once, so closing the sheet loses nothing. */
export function StopSheet({ editedTour, stop, edits, onClose }: StopSheetProps) {
  const { t } = useTranslation();
  const { stops } = editedTour.content;
  const { limits } = editedTour.city;
  const removeStop = useStopRemoval(stops, edits);
  const index = stops.indexOf(stop);
  const title = stop.title ?? t('tourAuthoring.stops.unknownPlace');
  const position = t('tourAuthoring.stop.position', { number: index + 1, stopCount: stops.length });
  useAnnouncement(position);

  return (
    <Sheet
      isVisible
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Overline color="textSecondary">{position}</Overline>
      {editedTour.scope === 'curated' && (
        <>
          <StopAudioField
            tourId={editedTour.id}
            stopId={stop.id}
            audio={stop.audio}
            title={title}
            maxBytes={limits.audioMaxBytes}
            onRemove={() => edits.updateStop(stop.id, { audio: null })}
          />
          <LongTextField
            label={t('tourAuthoring.stop.transcript')}
            hint={t('tourAuthoring.stop.transcriptHint')}
            value={stop.transcript}
            characterLimit={limits.bodyMaxLength}
            onChangeText={(transcript) => edits.updateStop(stop.id, { transcript })}
          />
        </>
      )}
      <LongTextField
        label={t('tourAuthoring.stop.note')}
        hint={t('tourAuthoring.stop.noteHint')}
        value={stop.note}
        characterLimit={limits.noteMaxLength}
        onChangeText={(note) => edits.updateStop(stop.id, { note })}
      />
      <LongTextField
        label={t('tourAuthoring.stop.question')}
        hint={t('tourAuthoring.stop.questionHint')}
        value={stop.question}
        characterLimit={limits.noteMaxLength}
        onChangeText={(question) => edits.updateStop(stop.id, { question })}
      />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          isRepeatable
          icon="arrow-up"
          label={t('tourAuthoring.stop.moveUp')}
          disabled={index === 0}
          style={styles.button}
          onPress={() => edits.moveStop(index, index - 1)}
        />
        <Button
          variant="secondary"
          isRepeatable
          icon="arrow-down"
          label={t('tourAuthoring.stop.moveDown')}
          disabled={index === stops.length - 1}
          style={styles.button}
          onPress={() => edits.moveStop(index, index + 1)}
        />
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('tourAuthoring.stop.remove')}
          style={styles.button}
          onPress={() => {
            onClose();
            removeStop(stop);
          }}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
