import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickedFile } from '@/adapters/types';
import { BYTES_PER_MB, DOCUMENT_MIME_TYPES } from '@/config/media';
import { useServices } from '@/context/ServicesContext';
import type { City } from '@/types/api';
import type { MediaItem } from '@/types/forms';
import { toTranslatedText } from '@/utils/forms/formValues';

type MediaKind = MediaItem['kind'];

/** Picks files, refuses those over the size limit, and copies the rest to `directoryPath`. */
export function useMediaPicker(limits: City['limits'], directoryPath?: string) {
  const { t } = useTranslation();
  const { files, pickers, system } = useServices().adapters;
  const [pendingKind, setPendingKind] = useState<MediaKind | null>(null);
  const [error, setError] = useState<string | null>(null);

  async function pickFiles(kind: MediaKind, maxCount: number): Promise<PickedFile[]> {
    if (kind === 'image') return pickers.pickImages(maxCount);
    const file = await pickers.pickDocument(DOCUMENT_MIME_TYPES[kind]);
    return file ? [file] : [];
  }

  async function createItem(kind: MediaKind, file: PickedFile): Promise<MediaItem> {
    const key = system.createUuid();
    const storedPath = directoryPath ? `${directoryPath}/${key}` : null;
    if (storedPath) await files.copyFromUri(file.uri, storedPath);
    const description = { caption: toTranslatedText(), credit: '', year: '' };
    return { key, kind, file, storedPath, thumbnailUrl: null, ...description };
  }

  async function pickItems(kind: MediaKind, maxCount: number): Promise<MediaItem[]> {
    const maxBytes = limits[`${kind}MaxBytes`];
    const items: MediaItem[] = [];
    setError(null);
    setPendingKind(kind);
    try {
      for (const file of await pickFiles(kind, maxCount)) {
        if (file.sizeBytes <= maxBytes) items.push(await createItem(kind, file));
        else setError(t('forms.media.tooLarge', { name: file.name, max: maxBytes / BYTES_PER_MB }));
      }
    } catch {
      setError(t('forms.media.pickFailed'));
    }
    setPendingKind(null);
    return items;
  }

  return { pickItems, pendingKind, error };
}
