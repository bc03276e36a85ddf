import type { AdminHistoricalMap } from '@/types/admin';
import type { Schemas } from '@/types/api';
import type { TranslatedText } from '@/types/forms';
import type { Exhaustive, SaveMetadata, StoredVersion } from '@/types/saving';
import { toTranslatedText, toTranslations } from '@/utils/forms/formValues';

export interface MapValues {
  title: TranslatedText;
  credit: string;
  isVisible: boolean;
}

export function toMapVersion(map: AdminHistoricalMap): StoredVersion<MapValues> {
  const values = {
    title: toTranslatedText(map.title),
    credit: map.credit,
    isVisible: !map.isHidden,
  };
  return { revision: map.revision, lastMutationId: map.lastMutationId, values };
}

export function toMapInput(
  { title, credit, isVisible }: MapValues,
  metadata: SaveMetadata,
): Exhaustive<Schemas['HistoricalMapInput']> {
  return { ...metadata, title: toTranslations(title), credit, isHidden: !isVisible };
}
