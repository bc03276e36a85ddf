import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACING } from '@/config/theme';
import { useServices } from '@/context/ServicesContext';
import { useCity } from '@/hooks/content/useCity';
import { useOpenIfFocused } from '@/hooks/useOpenIfFocused';
import { useWalkErrorMessage } from '@/hooks/walks/useWalks';
import { useWalkStart } from '@/hooks/walks/useWalkStart';
import type { Coordinate } from '@/types/geo';

export function SavedPlacesFooter({ placeIds }: { placeIds: string[] }) {
  const { t } = useTranslation();
  const { walks } = useServices();
  const getErrorMessage = useWalkErrorMessage();
  const { tourMinStops = 0, tourMaxStops = Infinity } = useCity().data?.limits ?? {};
  const openIfFocused = useOpenIfFocused();
  const [startsHere, setStartsHere] = useState(false);
  const creation = useMutation({
    mutationFn(startPosition: Coordinate | null) {
      const title = t('walks.titles.saved');
      const plan = {
        title,
        startPosition,
        isRoundTrip: false,
        keepsOrder: false,
        suggestion: null,
      };
      return walks.createFromPlaces(plan, placeIds.slice(0, tourMaxStops));
    },
  });
  const createWalk = (startPosition: Coordinate | null) =>
    creation.mutate(startPosition, { onSuccess: (walkId) => openIfFocused(`/tours/${walkId}`) });
  const start = useWalkStart(createWalk);
  const hasTooFewPlaces = placeIds.length < tourMinStops;

  function changeStart(value: boolean): void {
    start.cancel();
    creation.reset();
    setStartsHere(value);
  }

  return (
    <ActionBar>
      <View style={styles.options}>
        {hasTooFewPlaces ? (
          <AppText variant="secondary">{t('walks.saved.tooFew')}</AppText>
        ) : (
          <View style={styles.switch}>
            <SwitchRow
              title={t('walks.saved.startHere')}
              subtitle={start.status === 'idle' ? undefined : t(`walks.start.${start.status}`)}
              value={startsHere}
              onChange={changeStart}
            />
          </View>
        )}
        {placeIds.length > tourMaxStops && (
          <AppText variant="secondary">{t('walks.saved.tooMany', { max: tourMaxStops })}</AppText>
        )}
        <FieldError message={creation.error && getErrorMessage(creation.error)} />
      </View>
      <Button
        icon="walk"
        label={t('walks.saved.walk')}
        disabled={hasTooFewPlaces}
        isLoading={creation.isPending || start.status === 'locating'}
        style={styles.button}
        onPress={startsHere ? start.locate : () => createWalk(null)}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  options: { width: '100%', gap: SPACING.xs },
  switch: { marginHorizontal: -SPACING.lg, marginTop: -SPACING.sm },
  button: { flexGrow: 1 },
});
