import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import { useDraftFork } from '@/hooks/tourAuthoring/useDraftFork';
import { useTourWorkspace } from '@/hooks/tourAuthoring/useTourWorkspace';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import type { AuthoredTour, TourDraft } from '@/types/tourAuthoring';
import { toTourContent } from '@/utils/tourAuthoring/tourContent';

import { getEditorPath, LIST_PATHS } from './tourPaths';
import { VersionCard } from './VersionCard';

export function ConflictScreen({ draft, tour }: { draft: TourDraft; tour: AuthoredTour }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const workspace = useTourWorkspace();
  const forkDraft = useDraftFork();
  const serverContent = toTourContent(tour);
  useAnnouncement(t('tourAuthoring.conflict.title'));

  return (
    <StackScreen
      title={t('tourAuthoring.conflict.header')}
      backKind="close"
      fallbackHref={LIST_PATHS[draft.scope]}
    >
      <AppText role="heading" variant="heading">
        {t('tourAuthoring.conflict.title')}
      </AppText>
      <AppText color="textSecondary">{t('tourAuthoring.conflict.message')}</AppText>
      {draft.base.isPublished && tour.status === 'draft' && (
        <Notice
          tone="warning"
          message={t(
            `tourAuthoring.saveWarnings.${tour.takedownReason ? 'takenDown' : 'unpublished'}`,
          )}
        />
      )}
      <VersionCard
        heading={t('tourAuthoring.conflict.local')}
        content={draft.content}
        otherContent={serverContent}
        keepLabel={t('tourAuthoring.conflict.keepLocal')}
        onKeep={() => workspace.keepLocalVersion(draft.id)}
      />
      <VersionCard
        heading={t('tourAuthoring.conflict.server', { date: formatDate(tour.updatedAt) })}
        content={serverContent}
        otherContent={draft.content}
        keepLabel={t('tourAuthoring.conflict.keepServer')}
        onKeep={() => workspace.discardDraft(draft.id)}
      />
      <Button
        variant="text"
        label={t('tourAuthoring.conflict.keepBoth')}
        onPress={() => router.replace(getEditorPath(draft.scope, forkDraft(draft)))}
      />
    </StackScreen>
  );
}
