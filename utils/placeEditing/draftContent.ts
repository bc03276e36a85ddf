import type { PlaceDraft, PlaceFormValues } from '@/types/placeEditing';
import { isEqualValue } from '@/utils/saving/isEqualValue';

/** The draft's values, with media IDs for the keys of its uploaded files. */
export function toSavedContent({ values, uploadedIds }: PlaceDraft): PlaceFormValues {
  const toMediaId = (key: string) => uploadedIds[key] ?? key;
  const media = values.media.map((item) => ({ ...item, key: toMediaId(item.key) }));
  return {
    ...values,
    // After a merge, a file can be listed both as local and as the server's.
    media: media.filter((item) => item === media.find(({ key }) => key === item.key)),
    thenMediaKey: toMediaId(values.thenMediaKey),
    nowMediaKey: toMediaId(values.nowMediaKey),
  };
}

/** True when the last attempt was to create the place, and the draft is unchanged since. */
export function matchesCreationAttempt(draft: PlaceDraft): boolean {
  const { lastAttempt } = draft;
  if (lastAttempt?.revision !== 0) return false;
  // Compared as values, because restoring a draft reorders its keys.
  const contentJson = JSON.stringify(toSavedContent(draft));
  return isEqualValue(JSON.parse(lastAttempt.contentJson), JSON.parse(contentJson));
}
