import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useTranslationSelector } from '@/hooks/admin/useTranslationSelector';
import { usePlaceVersion } from '@/hooks/placeEditing/useEditablePlaces';
import { usePlaceDraftHandle } from '@/hooks/placeEditing/usePlaceDraft';
import type { PlaceFormMode } from '@/types/placeEditing';
import { toTranslations } from '@/utils/forms/formValues';

/** Names the place that an unanswered save has created from the restored draft of a new one. */
export function SentDraftNotice({ mode }: { mode: PlaceFormMode }) {
  const { t } = useTranslation();
  const selectTranslation = useTranslationSelector();
  const [draft] = useState(usePlaceDraftHandle(mode, null).read);
  const stored = usePlaceVersion(mode, draft?.lastAttempt ? draft.base.placeId : null).data;
  if (!stored) return null;
  const title = selectTranslation(toTranslations(stored.values.title));
  return <Notice tone="warning" message={t('placeEditing.draft.alreadySent', { title })} />;
}
