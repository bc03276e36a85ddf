import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PickedFile } from '@/adapters/types';
import { BYTES_PER_MB, DOCUMENT_MIME_TYPES } from '@/config/media';
import { useServices } from '@/context/ServicesContext';
import type { City } from '@/types/api';
import type { MediaItem } from '@/types/forms';
import { toTranslatedText } from '@/utils/forms/formValues';

import { useIsMounted } from '../useIsMounted';
import { trackMediaPreparation } from './useFormSubmit';

type MediaKind = MediaItem['kind'];

interface Candidate {
  name: string;
  readFile(): Promise<PickedFile>;
}

interface MediaPickerOptions {
  limits: City['limits'];
  /** Picked files are copied here. */
  directoryPath?: string;
  onItemReady(item: MediaItem): void;
}

/** Adds each usable file of a selection to the enclosing form, and names the others in `errors`. */
export function useMediaPicker({ limits, directoryPath, onItemReady }: MediaPickerOptions) {
  const { t } = useTranslation();
  const { control } = useFormContext();
  const { files, pickers, system } = useServices().adapters;
  const isMounted = useIsMounted();
  const [pendingKind, setPendingKind] = useState<MediaKind | null>(null);
  const [errors, setErrors] = useState<string[]>([]);

  async function pickCandidates(kind: MediaKind, maxCount: number): Promise<Candidate[]> {
    if (kind === 'image') {
      const images = await pickers.pickImages(maxCount);
      return images.map(({ name, convert }) => ({ name, readFile: convert }));
    }
    const file = await pickers.pickDocument(DOCUMENT_MIME_TYPES[kind]);
    return file ? [{ name: file.name, readFile: async () => file }] : [];
  }

  /** Returns the reason when the file was not added. */
  async function addCandidate(kind: MediaKind, { name, readFile }: Candidate) {
    const file = await readFile().catch(() => null);
    if (!file) return t('forms.media.unreadable', { name });
    const maxBytes = limits[`${kind}MaxBytes`];
    if (file.sizeBytes > maxBytes) {
      return t('forms.media.tooLarge', { name, max: maxBytes / BYTES_PER_MB });
    }
    const key = system.createUuid();
    const storedPath = directoryPath ? `${directoryPath}/${key}` : null;
    try {
      if (storedPath) await files.copyFromUri(file.uri, storedPath);
    } catch {
      return t('forms.media.notStored', { name });
    }
    const description = {
      caption: toTranslatedText(),
      altText: toTranslatedText(),
      credit: '',
      creditEn: '',
      year: '',
    };
    onItemReady({ key, kind, file, storedPath, thumbnailUrl: null, ...description });
    return null;
  }

  async function addSelection(kind: MediaKind, freeCount: number): Promise<string[]> {
    const reasons: string[] = [];
    let addedCount = 0;
    // Sequential, to hold one decoded bitmap at a time.
    for (const candidate of await pickCandidates(kind, freeCount)) {
      const reason =
        addedCount < freeCount
          ? await addCandidate(kind, candidate)
          : t('forms.media.noRoom', { name: candidate.name });
      if (reason) reasons.push(reason);
      else addedCount += 1;
    }
    return reasons;
  }

  async function prepareItems(kind: MediaKind, freeCount: number): Promise<boolean> {
    setErrors([]);
    setPendingKind(kind);
    const reasons = await addSelection(kind, freeCount).catch(() => [t('forms.media.pickFailed')]);
    setErrors(reasons);
    setPendingKind(null);
    return reasons.length === 0 && isMounted();
  }

  return {
    pendingKind,
    errors,
    pickItems: (kind: MediaKind, freeCount: number) =>
      trackMediaPreparation(control, prepareItems(kind, freeCount)),
  };
}
