import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { StackScreen } from '@/components/ui/StackScreen';
import { StatusView } from '@/components/ui/StatusView';
import { useServices } from '@/context/ServicesContext';
import { useAnsweredTours } from '@/hooks/answers/useAnswers';
import { useHasWriteError } from '@/hooks/useHasWriteError';

import { AnswersCard } from './AnswersCard';

/** Needs no tour, so that answers can be sent and deleted after their tour was withdrawn. */
export function AnswersScreen() {
  const { t } = useTranslation();
  const answeredTours = useAnsweredTours();
  // A card stays mounted while its only answer is cleared and retyped.
  const [listedTours] = useState(answeredTours);
  const hasWriteError = useHasWriteError(useServices().answerStore);
  return (
    <StackScreen title={t('answers.title')} fallbackHref="/account">
      {answeredTours.length === 0 ? (
        <>
          <FieldError message={hasWriteError ? t('errors.writeFailed') : null} />
          <StatusView
            icon="create-outline"
            title={t('answers.emptyTitle')}
            message={t('answers.emptyMessage')}
          />
        </>
      ) : (
        <AppText color="textSecondary">{t('answers.introduction')}</AppText>
      )}
      {listedTours.map((tour) => (
        <AnswersCard key={tour.id} tour={tour} title={tour.title} />
      ))}
    </StackScreen>
  );
}
