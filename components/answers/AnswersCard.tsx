import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FieldError } from '@/components/ui/FieldError';
import { SPACING } from '@/config/theme';
import { useAnswers, type AnsweredTour } from '@/hooks/answers/useAnswers';
import { useShareText } from '@/hooks/useShareText';
import { formatAnswers, hasText, mergeAnswers, type StopAnswer } from '@/utils/answers/tourAnswers';
import { ignoreError } from '@/utils/ignoreError';

import { AnswerField } from './AnswerField';
import { AnswerSheet } from './AnswerSheet';

/** Every question and answer of `tour`, to complete, send or delete. */
export function AnswersCard({ tour, title }: { tour: AnsweredTour; title: string }) {
  const { t } = useTranslation();
  const shareText = useShareText();
  const { answers: storedAnswers, hasWriteError, deleteAnswers } = useAnswers(tour);
  const [openAnswer, setOpenAnswer] = useState<StopAnswer | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const answers = mergeAnswers(tour.stops, storedAnswers);
  if (answers.length === 0 && !openAnswer) return null;

  function confirmDeletion(): void {
    setIsConfirming(false);
    deleteAnswers().catch(ignoreError);
  }

  return (
    <Card style={{ gap: SPACING.lg }}>
      <AppText role="heading" variant="cardTitle">
        {title}
      </AppText>
      {answers.map((answer) => (
        <View key={answer.stopId}>
          <AppText variant="secondaryStrong" color="textSecondary">
            {answer.placeTitle}
          </AppText>
          <AnswerField answer={answer} onPress={() => setOpenAnswer(answer)} />
        </View>
      ))}
      <FieldError message={hasWriteError && !openAnswer ? t('errors.writeFailed') : null} />
      {storedAnswers.length > 0 && (
        <View style={{ gap: SPACING.sm }}>
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('answers.share')}
            disabled={!answers.some(hasText)}
            onPress={() => shareText(formatAnswers(t, tour.title, answers))}
          />
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('answers.delete')}
            onPress={() => setIsConfirming(true)}
          />
        </View>
      )}
      {openAnswer && (
        <AnswerSheet tour={tour} answer={openAnswer} onClose={() => setOpenAnswer(null)} />
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('answers.deleteTitle')}
        message={t('answers.deleteMessage')}
        confirmLabel={t('answers.deleteConfirm')}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
