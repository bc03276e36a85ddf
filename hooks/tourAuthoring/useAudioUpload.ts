import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useStore } from 'zustand';

import { DOCUMENT_MIME_TYPES } from '@/config/media';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/hooks/account/useSession';
import type { DraftStop } from '@/types/tourAuthoring';

/** The stop's latest upload, which outlives the sheet that started it. */
export function useAudioUploadState(stopId: string) {
  const { statusStore } = useServices().tourAuthoring.recordings;
  const { progress, error } = useStore(statusStore, (statuses) => statuses[stopId]) ?? {};
  return { progress, error, isUploading: progress !== undefined, hasFailed: error !== undefined };
}

export function useHasPendingRecording(stops: DraftStop[]): boolean {
  const { store } = useServices().tourAuthoring.recordings;
  return useStore(store, ({ uploads }) => stops.some(({ id }) => id in uploads));
}

/** Lets the user pick a recording for the stop. */
export function useAudioUpload(tourId: string, stopId: string, maxBytes: number) {
  const { t } = useTranslation();
  const { adapters, tourAuthoring } = useServices();
  const userId = useSession().user?.id ?? '';

  async function uploadAudio(): Promise<void> {
    const file = await adapters.pickers.pickDocument(DOCUMENT_MIME_TYPES.audio);
    if (file) await tourAuthoring.recordings.start({ userId, tourId, stopId }, file, maxBytes);
  }

  return {
    ...useAudioUploadState(stopId),
    // A toast, since the user may have left the editor during a long upload.
    startUpload: () => void uploadAudio().catch(() => toast.error(t('tourAuthoring.audio.failed'))),
    discardUpload: () => void tourAuthoring.recordings.discard(stopId),
  };
}
