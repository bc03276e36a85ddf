import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CodeField } from '@/components/ui/CodeField';
import { FieldError } from '@/components/ui/FieldError';
import { SPACING } from '@/config/theme';
import { useServices } from '@/context/ServicesContext';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useOpenIfFocused } from '@/hooks/useOpenIfFocused';
import { isNotFoundError } from '@/services/api/ApiError';
import { findTourCode, TOUR_CODE_LENGTH } from '@/utils/tourSharing/tourCode';

/** Opens a tour as soon as its code is complete. `trailing` shares the field's row. */
export function TourCodeField({ trailing }: { trailing: ReactNode }) {
  const hasLargeText = useHasLargeText();
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const openIfFocused = useOpenIfFocused();
  const [code, setCode] = useState('');
  const lookup = useMutation({ mutationFn: useServices().tourLibrary.findTourIdByCode });
  const isNotFound = isNotFoundError(lookup.error);
  const error = isNotFound
    ? t('tours.notFoundTitle')
    : lookup.error && getErrorMessage(lookup.error);

  function openTour(completeCode: string): void {
    lookup.mutate(completeCode, {
      onSuccess(tourId) {
        Keyboard.dismiss();
        setCode('');
        openIfFocused(`/tours/${tourId}`);
      },
    });
  }

  return (
    <View style={styles.container}>
      <View style={hasLargeText ? styles.container : styles.row}>
        <View style={!hasLargeText && styles.field}>
          <CodeField
            isCompact
            label={t('tourCode.label')}
            kind="alphanumeric"
            length={TOUR_CODE_LENGTH}
            value={code}
            findCode={findTourCode}
            error={error}
            onChangeText={(text) => {
              lookup.reset();
              setCode(text);
            }}
            onComplete={openTour}
          />
        </View>
        {trailing}
      </View>
      <FieldError message={error} />
      {lookup.isPending && <AppText variant="secondary">{t('tourCode.searching')}</AppText>}
      {isNotFound && <AppText variant="secondary">{t('tourCode.checkCode')}</AppText>}
      {lookup.isError && (
        <Button variant="secondary" label={t('common.retry')} onPress={() => openTour(code)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACING.sm },
  field: { flexGrow: 100, flexBasis: 136, minWidth: 136 },
});
