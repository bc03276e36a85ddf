import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { PlaceDraftHandle } from '@/services/placeEditing/createPlaceDraftService';
import type { PlaceFormMode, PlaceFormValues, PlaceVersion } from '@/types/placeEditing';
import { isEqualValue } from '@/utils/saving/isEqualValue';

import { usePlaceSubmission } from './usePlaceSubmission';

/** Starts from the stored draft or else from `latest`, and stores every change as the draft. */
export function usePlaceForm(mode: PlaceFormMode, draft: PlaceDraftHandle, latest: PlaceVersion) {
  const [restoredDraft] = useState(draft.read);
  const [initialBase] = useState(restoredDraft?.base ?? latest);
  const form = useForm<PlaceFormValues>({
    defaultValues: restoredDraft?.values ?? initialBase.values,
    mode: 'onTouched',
  });
  // A revision that changed only the status, such as by archiving, is no conflict.
  const hasSameContent = isEqualValue(latest.values, initialBase.values);
  const base = latest.revision > initialBase.revision && hasSameContent ? latest : initialBase;

  const { submission, upload } = usePlaceSubmission(mode, draft, base);
  const isLocked = submission.isPending || submission.data?.hasConflict === false;

  useEffect(() => {
    if (isLocked) return;
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => draft.save(base, values),
    });
  }, [form, draft, base, isLocked]);

  return { form, base, submission, upload, isLocked, isRestored: restoredDraft !== undefined };
}
