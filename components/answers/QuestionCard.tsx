import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Overline } from '@/components/ui/Overline';
import { SPACING } from '@/config/theme';
import { useAnswers } from '@/hooks/answers/useAnswers';
import type { Tour, TourStop } from '@/types/api';
import { getStopAnswer, type StopAnswer } from '@/utils/answers/tourAnswers';

import { AnswerField } from './AnswerField';
import { AnswerSheet } from './AnswerSheet';

export function QuestionCard({ tour, stop }: { tour: Tour; stop: TourStop }) {
  const { t } = useTranslation();
  const { answers, hasWriteError } = useAnswers(tour);
  // The sheet keeps its own stop, since an arrival changes the card behind it.
  const [openAnswer, setOpenAnswer] = useState<StopAnswer | null>(null);
  const answer = getStopAnswer(stop, answers);
  return (
    <>
      {answer && (
        <Card style={{ gap: SPACING.xs }}>
          <Overline>{t(tour.curated ? 'answers.fromMuseum' : 'answers.fromTeacher')}</Overline>
          <AnswerField answer={answer} onPress={() => setOpenAnswer(answer)} />
          <FieldError message={hasWriteError && !openAnswer ? t('errors.writeFailed') : null} />
        </Card>
      )}
      {openAnswer && (
        <AnswerSheet tour={tour} answer={openAnswer} onClose={() => setOpenAnswer(null)} />
      )}
    </>
  );
}
