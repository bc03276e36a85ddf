import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BYTES_PER_MB } from '@/config/media';
import { useServices } from '@/context/ServicesContext';
import { ApiError } from '@/services/api/ApiError';
import { uploadMapScan } from '@/services/api/mapScans';
import type { City } from '@/types/api';

import { useErrorMessage } from '../useErrorMessage';
import { useScanMutation } from './useMapScans';

const SCAN_MIME_TYPES = ['image/jpeg', 'image/png', 'image/tiff'];
const PIXELS_PER_MEGAPIXEL = 1_000_000;

/** Lets the editor pick a scan and uploads it. The mutation's result is undefined after Cancel. */
export function useScanUpload(limits: City['limits']) {
  const { t } = useTranslation();
  const { pickers, system, upload } = useServices().adapters;
  const getErrorMessage = useErrorMessage();
  const [progress, setProgress] = useState<number | null>(null);

  const mutation = useScanMutation(async (client, _input: void) => {
    const file = await pickers.pickDocument(SCAN_MIME_TYPES);
    if (!file) return;
    if (file.sizeBytes > limits.mapScanMaxBytes) {
      throw new ApiError('payload_too_large', `sizeBytes is ${file.sizeBytes}`, 413);
    }
    setProgress(0);
    const request = { id: system.createUuid(), file, onProgress: setProgress };
    return uploadMapScan(client, upload, request).finally(() => setProgress(null));
  });

  const requirements = t('mapScans.upload.requirements', {
    megapixels: limits.imageMaxPixels / PIXELS_PER_MEGAPIXEL,
    megabytes: limits.mapScanMaxBytes / BYTES_PER_MB,
  });

  function describeError(error: unknown): string {
    const status = error instanceof ApiError ? error.status : null;
    if (status === 413) return `${t('mapScans.upload.tooLarge')} ${requirements}`;
    if (status === 415) return `${t('mapScans.upload.unreadable')} ${requirements}`;
    return getErrorMessage(error);
  }

  return {
    startUpload: mutation.mutate,
    isPending: mutation.isPending,
    progress,
    requirements,
    errorMessage: mutation.error && describeError(mutation.error),
  };
}
