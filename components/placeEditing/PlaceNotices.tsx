import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useHasDraftStorageError } from '@/hooks/placeEditing/usePlaceDraft';
import type { PlaceFormMode, PlaceVersion } from '@/types/placeEditing';

interface PlaceNoticesProps {
  mode: PlaceFormMode;
  version: PlaceVersion;
  isRestored: boolean;
}

export function PlaceNotices({ mode, version, isRestored }: PlaceNoticesProps) {
  const { t } = useTranslation();
  const hasStorageError = useHasDraftStorageError();
  const { status, rejectReason } = version;
  return (
    <>
      {hasStorageError && <Notice tone="error" message={t('placeEditing.draft.storageFailed')} />}
      {isRestored && (
        <Notice icon="document-text-outline" message={t('placeEditing.draft.restored')} />
      )}
      {status === 'rejected' && rejectReason !== null && (
        <Notice tone="warning" title={t('proposals.reasonTitle')} message={rejectReason} />
      )}
      {status === 'pending' && (
        <Notice icon="hourglass-outline" message={t(`placeEditing.pending.${mode}`)} />
      )}
      {mode === 'proposal' && status === 'published' && (
        <Notice tone="warning" message={t('placeEditing.errors.alreadyApproved')} />
      )}
      {status === 'archived' && (
        <Notice tone="warning" icon="archive-outline" message={t('placeEditing.archive.notice')} />
      )}
    </>
  );
}
