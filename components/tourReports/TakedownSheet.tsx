import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { LongTextField } from '@/components/forms/LongTextField';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListSection } from '@/components/ui/ListSection';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useCity } from '@/hooks/content/useCity';
import { useReportMutation } from '@/hooks/tourReports/useTourReports';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { takeDownTour } from '@/services/api/tourReports';

interface TakedownSheetProps {
  tour: { id: string; title: string };
  isVisible: boolean;
  onClose(): void;
}

/** Stays mounted while closed, so that the reason survives a closed sheet or a new sign-in. */
export function TakedownSheet({ tour, isVisible, onClose }: TakedownSheetProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const maxLength = useCity().data?.limits.reasonMaxLength ?? Infinity;
  const [reason, setReason] = useState('');
  const [barsOwner, setBarsOwner] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasReason = reason.trim() !== '';
  const takedown = useReportMutation(
    (client) => takeDownTour(client, tour.id, { reason, barsOwner }),
    () => {
      onClose();
      toast.success(t('tourReports.takenDown'));
    },
  );

  function submitTakedown(): void {
    setIsSubmitted(true);
    if (hasReason) takedown.mutate();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      isDestructive
      title={t('tourReports.takeDownTitle')}
      message={t('tourReports.takeDownMessage', { title: tour.title })}
      confirmLabel={t('tourReports.confirmTakeDown')}
      isLoading={takedown.isPending}
      error={takedown.error && getErrorMessage(takedown.error)}
      onConfirm={submitTakedown}
      onClose={onClose}
    >
      <LongTextField
        label={t('tourReports.reason')}
        hint={t('tourReports.reasonHint')}
        error={isSubmitted && !hasReason ? t('tourReports.reasonRequired') : null}
        value={reason}
        characterLimit={maxLength}
        onChangeText={setReason}
      />
      <ListSection>
        <SwitchRow
          title={t('tourReports.ban')}
          subtitle={t('tourReports.banHint')}
          value={barsOwner}
          onChange={setBarsOwner}
        />
      </ListSection>
    </ConfirmSheet>
  );
}
