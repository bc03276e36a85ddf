import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/StackScreen';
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
  const serverContent = toTourContent(tour);
  useAnnouncement(t('tourEditor.conflict.title'));

  return (
    <StackScreen
      title={t('tourEditor.conflict.header')}
      backKind="close"
      fallbackHref={LIST_PATHS[draft.scope]}
    >
      <AppText role="heading" variant="heading">
        {t('tourEditor.conflict.title')}
      </AppText>
      <AppText color="textSecondary">{t('tourEditor.conflict.message')}</AppText>
      <VersionCard
        heading={t('tourEditor.conflict.local')}
        content={draft.content}
        otherContent={serverContent}
        keepLabel={t('tourEditor.conflict.keepLocal')}
        onKeep={() => workspace.keepLocalVersion(draft.id)}
      />
      <VersionCard
        heading={t('tourEditor.conflict.server', { date: formatDate(tour.updatedAt) })}
        content={serverContent}
        otherContent={draft.content}
        keepLabel={t('tourEditor.conflict.keepServer')}
        onKeep={() => workspace.discardDraft(draft.id)}
      />
      <Button
        variant="text"
        label={t('tourEditor.conflict.keepBoth')}
        onPress={() => router.replace(getEditorPath(draft.scope, workspace.forkDraft(draft)))}
      />
    </StackScreen>
  );
}
