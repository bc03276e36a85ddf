import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useAnswers, type AnsweredTour } from '@/hooks/answers/useAnswers';
import type { StopAnswer } from '@/utils/answers/tourAnswers';

interface AnswerSheetProps {
  tour: AnsweredTour;
  answer: StopAnswer;
  onClose(): void;
}

/** Every change is stored at once, so closing the sheet or the app loses nothing. */
export function AnswerSheet({ tour, answer, onClose }: AnswerSheetProps) {
  const { t } = useTranslation();
  const { saveAnswer, hasWriteError } = useAnswers(tour);
  const [text, setText] = useState(answer.text);

  function changeText(nextText: string): void {
    setText(nextText);
    saveAnswer({ ...answer, text: nextText });
  }

  return (
    <Sheet
      isVisible
      title={answer.placeTitle}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <AppText variant="prose">{answer.question}</AppText>
      <TextField
        multiline
        autoFocus
        label={t('answers.label')}
        hint={t('answers.hint')}
        error={hasWriteError ? t('errors.writeFailed') : null}
        value={text}
        onChangeText={changeText}
      />
    </Sheet>
  );
}
