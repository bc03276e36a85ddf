import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProseText } from '@/components/ui/ProseText';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import type { TourStop } from '@/types/api';
import { getStopText } from '@/utils/tourRun/stopContent';

interface TranscriptSheetProps extends Omit<SheetProps, 'title'> {
  stop: TourStop;
}

export function TranscriptSheet({ stop, isVisible, onClose }: TranscriptSheetProps) {
  const { t } = useTranslation();

  function openPlace() {
    onClose();
    router.push(`/places/${stop.place.id}`);
  }

  return (
    <Sheet
      title={stop.place.title}
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <Button label={t('tourRun.moreAboutPlace')} variant="secondary" onPress={openPlace} />
      }
    >
      <ProseText text={getStopText(stop)} />
      {stop.audio?.credit ? <AppText variant="secondary">{stop.audio.credit}</AppText> : null}
    </Sheet>
  );
}
