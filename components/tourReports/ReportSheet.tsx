import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { LongTextField } from '@/components/forms/LongTextField';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Field } from '@/components/ui/Field';
import { OptionList } from '@/components/ui/OptionList';
import { useCity } from '@/hooks/content/useCity';
import { useReportMutation } from '@/hooks/tourReports/useTourReports';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { reportTour } from '@/services/api/tourReports';
import type { Schemas } from '@/types/api';

type Category = Schemas['TourReportCategory'];

const CATEGORIES: Category[] = ['offensive', 'inaccurate', 'personal_data', 'other'];

interface ReportSheetProps {
  tourId: string;
  isVisible: boolean;
  onClose(): void;
}

/** Stays mounted while closed, so that a stray tap on the backdrop loses no text. */
export function ReportSheet({ tourId, isVisible, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const maxLength = useCity().data?.limits.reasonMaxLength ?? Infinity;
  const [category, setCategory] = useState<Category | null>(null);
  const [comment, setComment] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const report = useReportMutation<Schemas['TourReportInput']>(
    (client, input) => reportTour(client, tourId, input),
    () => {
      onClose();
      setComment('');
      toast.success(t('tourReports.sent'));
    },
  );

  function submitReport(): void {
    setIsSubmitted(true);
    if (category) report.mutate({ category, comment });
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('tourReports.report')}
      message={t('tourReports.reportMessage')}
      confirmLabel={t('tourReports.send')}
      isLoading={report.isPending}
      error={report.error && getErrorMessage(report.error)}
      onConfirm={submitReport}
      onClose={onClose}
    >
      <Field
        label={t('tourReports.question')}
        error={isSubmitted && !category ? t('tourReports.chooseCategory') : null}
      >
        <OptionList
          label={t('tourReports.question')}
          options={CATEGORIES.map((value) => ({
            value,
            label: t(`tourReports.categories.${value}`),
          }))}
          value={category}
          onChange={setCategory}
        />
      </Field>
      <LongTextField
        label={t('tourReports.comment')}
        value={comment}
        characterLimit={maxLength}
        onChangeText={setComment}
      />
    </ConfirmSheet>
  );
}
