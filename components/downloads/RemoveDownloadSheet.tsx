import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useServices } from '@/context/ServicesContext';
import type { TourSummary } from '@/types/api';

interface RemoveDownloadSheetProps {
  tour: TourSummary;
  isVisible: boolean;
  onClose(): void;
}

export function RemoveDownloadSheet({ tour, isVisible, onClose }: RemoveDownloadSheetProps) {
  const { t } = useTranslation();
  const { downloads } = useServices();
  return (
    <ConfirmSheet
      isVisible={isVisible}
      isDestructive
      title={t('downloads.removeTitle')}
      message={t('downloads.removeMessage', { title: tour.title })}
      confirmLabel={t('common.remove')}
      onClose={onClose}
      onConfirm={() => {
        onClose();
        void downloads.remove(tour.id);
      }}
    />
  );
}
