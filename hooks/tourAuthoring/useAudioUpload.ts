import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { ApiError } from '@/services/api/ApiError';
import { uploadMedia } from '@/services/api/media';
import type { Media } from '@/types/api';

const AUDIO_MIME_TYPES = ['audio/mpeg', 'audio/mp4', 'audio/x-m4a'];

/** Lets the user pick a recording. `onUploaded` is called even after the caller has unmounted. */
export function useAudioUpload(maxBytes: number, onUploaded: (audio: Media) => void) {
  const { adapters, apiClient } = useServices();
  const [progress, setProgress] = useState(0);

  const mutation = useMutation({
    async mutationFn() {
      setProgress(0);
      const file = await adapters.pickers.pickDocument(AUDIO_MIME_TYPES);
      if (!file) return;
      if (file.sizeBytes > maxBytes) {
        throw new ApiError(
          'payload_too_large',
          `sizeBytes ${file.sizeBytes} exceeds ${maxBytes}`,
          413,
        );
      }
      const media = await uploadMedia(apiClient, adapters.upload, {
        file,
        onProgress: setProgress,
      });
      if (media.kind !== 'audio') {
        throw new ApiError(
          'unsupported_media_type',
          `Expected audio, but kind is ${media.kind}`,
          415,
        );
      }
      onUploaded(media);
    },
  });

  return { ...mutation, progress };
}
