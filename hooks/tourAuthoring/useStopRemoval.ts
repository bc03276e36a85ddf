import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import type { DraftStop } from '@/types/tourAuthoring';

import type { TourEdits } from './useTourEdits';

const UNDO_DURATION_MS = 8000;

/** Removes a stop and offers Undo, since its texts and recording go with it. */
export function useStopRemoval(stops: DraftStop[], edits: TourEdits): (stop: DraftStop) => void {
  const { t } = useTranslation();
  return (stop) => {
    edits.removeStop(stop.id);
    if (!stop.note && !stop.question && !stop.audio && !stop.transcript) return;
    const toastId = toast(t('tourAuthoring.stop.removed'), {
      duration: UNDO_DURATION_MS,
      action: {
        label: t('common.undo'),
        onClick() {
          edits.insertStop(stop, stops.indexOf(stop));
          toast.dismiss(toastId);
        },
      },
    });
  };
}
