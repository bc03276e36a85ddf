import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CodeField } from '@/components/ui/CodeField';
import { useServices } from '@/context/ServicesContext';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { isNotFoundError } from '@/services/api/ApiError';
import { findTourCode, TOUR_CODE_LENGTH } from '@/utils/tourSharing/tourCode';

/** Opens a tour as soon as its code is complete. */
export function TourCodeCard() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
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
        router.push(`/tours/${tourId}`);
      },
    });
  }

  return (
    <Card>
      <AppText variant="secondary">
        {t(lookup.isPending ? 'tourCode.searching' : 'tourCode.prompt')}
      </AppText>
      <CodeField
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
      {isNotFound && <AppText variant="secondary">{t('tourCode.checkCode')}</AppText>}
      {lookup.isError && (
        <Button variant="secondary" label={t('common.retry')} onPress={() => openTour(code)} />
      )}
    </Card>
  );
}
