import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/config/theme';
import { useStopRemoval } from '@/hooks/tourAuthoring/useStopRemoval';
import type { EditedTour, TourEdits } from '@/hooks/tourAuthoring/useTourEdits';
import type { PlaceListItem } from '@/types/api';

interface StopPickerActionsProps {
  editedTour: EditedTour;
  edits: TourEdits;
  place: PlaceListItem;
  onDone(): void;
}

export function StopPickerActions({ editedTour, edits, place, onDone }: StopPickerActionsProps) {
  const { t } = useTranslation();
  const { stops } = editedTour.content;
  const maxStopCount = editedTour.city.limits.tourMaxStops;
  const removeStop = useStopRemoval(stops, edits);
  const existingStop = stops.filter((stop) => stop.placeId === place.id).at(-1);

  return (
    <View style={styles.row}>
      {existingStop && (
        <Button
          variant="danger"
          label={t('tourAuthoring.picker.remove', { number: stops.indexOf(existingStop) + 1 })}
          style={styles.button}
          onPress={() => {
            removeStop(existingStop);
            onDone();
          }}
        />
      )}
      {stops.length < maxStopCount ? (
        <Button
          variant={existingStop ? 'secondary' : 'primary'}
          icon="add"
          label={
            existingStop
              ? t('tourAuthoring.picker.addAgain')
              : t('tourAuthoring.picker.add', { number: stops.length + 1 })
          }
          style={styles.button}
          onPress={() => {
            edits.addStop(place);
            onDone();
          }}
        />
      ) : (
        <AppText variant="secondary">
          {t('tourAuthoring.stops.full', { max: maxStopCount })}
        </AppText>
      )}
      <Button
        variant="secondary"
        label={t('map.readMore')}
        style={styles.button}
        onPress={() => router.push(`/places/${place.id}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
