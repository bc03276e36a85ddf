import { useMutation, useMutationState } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { DOCUMENT_MIME_TYPES } from '@/config/media';
import { useServices } from '@/context/ServicesContext';
import { ApiError } from '@/services/api/ApiError';
import { uploadMedia } from '@/services/api/media';
import type { Media } from '@/types/api';

const getMutationKey = (stopId: string) => ['stop-audio', stopId];

/** The stop's latest upload, which outlives the sheet that started it. */
export function useAudioUploadState(stopId: string) {
  const state = useMutationState({ filters: { mutationKey: getMutationKey(stopId) } }).at(-1);
  return { isUploading: state?.status === 'pending', error: state?.error ?? null };
}

/** Lets the user pick a recording. `onUploaded` is called even after the caller has unmounted. */
export function useAudioUpload(
  stopId: string,
  maxBytes: number,
  onUploaded: (audio: Media) => void,
) {
  const { t } = useTranslation();
  const { adapters, apiClient } = useServices();
  const [progress, setProgress] = useState(0);

  async function uploadAudio(): Promise<void> {
    setProgress(0);
    const file = await adapters.pickers.pickDocument(DOCUMENT_MIME_TYPES.audio);
    if (!file) return;
    if (file.sizeBytes > maxBytes) {
      const message = `sizeBytes ${file.sizeBytes} exceeds ${maxBytes}`;
      throw new ApiError('payload_too_large', message, 413);
    }
    const media = await uploadMedia(apiClient, adapters.upload, { file, onProgress: setProgress });
    if (media.kind !== 'audio') {
      const message = `Expected audio, but kind is ${media.kind}`;
      throw new ApiError('unsupported_media_type', message, 415);
    }
    onUploaded(media);
  }

  const { isPending, mutate } = useMutation({
    mutationKey: getMutationKey(stopId),
    mutationFn: uploadAudio,
    gcTime: Infinity,
    // The user may have left the editor during a long upload.
    onError: () => toast.error(t('tourAuthoring.audio.failed')),
  });

  return {
    ...useAudioUploadState(stopId),
    /** Null unless this instance has started an upload that is still running. */
    progress: isPending ? progress : null,
    startUpload: () => mutate(),
  };
}
