import type { AdminHistoricalMap } from '@/types/admin';
import type { Schemas } from '@/types/api';
import type { TranslatedText } from '@/types/forms';
import type { Exhaustive, SaveMetadata, StoredVersion } from '@/types/saving';

import { toTranslatedText, toTranslations } from '../forms/formValues';

export interface MapValues {
  title: TranslatedText;
  year: string;
  credit: string;
  creditEn: string;
  isVisible: boolean;
}

export const NEW_MAP_VERSION: StoredVersion<MapValues> = {
  revision: 0,
  lastMutationId: null,
  values: { title: { de: '', en: '' }, year: '', credit: '', creditEn: '', isVisible: true },
};

export function toMapVersion(map: AdminHistoricalMap): StoredVersion<MapValues> {
  const values = {
    title: toTranslatedText(map.title),
    year: String(map.year),
    credit: map.credit,
    creditEn: map.creditEn ?? '',
    isVisible: !map.isHidden,
  };
  return { revision: map.revision, lastMutationId: map.lastMutationId, values };
}

export function toMapInput(
  { title, year, credit, creditEn, isVisible }: MapValues,
  metadata: SaveMetadata,
  previewVersion: string | undefined,
): Exhaustive<Schemas['HistoricalMapInput']> {
  return {
    ...metadata,
    title: toTranslations(title),
    year: Number(year),
    credit,
    creditEn: creditEn.trim() || null,
    isHidden: !isVisible,
    previewVersion,
  };
}
