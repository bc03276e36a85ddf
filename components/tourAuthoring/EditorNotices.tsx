import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { useDraftFork } from '@/hooks/tourAuthoring/useDraftFork';
import type { EditedTour } from '@/hooks/tourAuthoring/useTourEdits';
import { useTourWorkspace } from '@/hooks/tourAuthoring/useTourWorkspace';
import {
  countHiddenStops,
  isTourUnreachable,
  type TourFigures,
} from '@/utils/tourAuthoring/tourFigures';

import { getEditorPath } from './tourPaths';

export function EditorNotices({
  editedTour,
  figures,
}: {
  editedTour: EditedTour;
  figures: TourFigures;
}) {
  const { t } = useTranslation();
  const { tour, draft, scope } = editedTour;
  const workspace = useTourWorkspace();
  const forkDraft = useDraftFork();
  const hasStorageError = useStore(workspace.store, (state) => state.hasStorageError);
  const hiddenStopCount = countHiddenStops(figures);
  const isUnreachable = isTourUnreachable(tour);

  return (
    <>
      {hasStorageError && <Notice tone="error" message={t('tourAuthoring.notices.storage')} />}
      {draft?.saveError?.code === 'tour_not_found' && (
        <Notice
          tone="error"
          message={t('tourAuthoring.notices.deleted')}
          action={{
            label: t('tourAuthoring.notices.saveAsNew'),
            onPress: () => router.replace(getEditorPath(scope, forkDraft(draft))),
          }}
        />
      )}
      {tour?.takedownReason ? (
        <Notice
          tone="error"
          title={t('tourAuthoring.notices.takenDownTitle')}
          message={tour.takedownReason}
        />
      ) : null}
      {isUnreachable && <Notice tone="error" message={t('tourAuthoring.notices.unreachable')} />}
      {hiddenStopCount > 0 && !isUnreachable && (
        <Notice
          tone="warning"
          message={t('tourAuthoring.notices.hiddenStops', { count: hiddenStopCount })}
        />
      )}
      {tour?.status === 'published' && <Notice message={t('tourAuthoring.notices.published')} />}
    </>
  );
}
