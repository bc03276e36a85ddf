import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAnswers } from '@/hooks/answers/useAnswers';
import type { Tour } from '@/types/api';

/** On a shared phone, this tells the next group that earlier answers are still there. */
export function StoredAnswersNotice({ tour }: { tour: Tour }) {
  const { t } = useTranslation();
  const count = useAnswers(tour).answers.length;
  if (count === 0) return null;
  return (
    <Notice
      icon="create-outline"
      message={t('answers.stored', { count })}
      action={{ label: t('answers.manage'), onPress: () => router.push('/answers') }}
    />
  );
}
