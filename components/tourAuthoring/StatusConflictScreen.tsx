import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/ui/StackScreen';
import { StatusView } from '@/components/ui/StatusView';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { AuthoredTour } from '@/types/tourAuthoring';
import { getTourScope } from '@/utils/tourAuthoring/tourDraft';

import { LIST_PATHS } from './tourPaths';

const ICONS = {
  draft: 'eye-off-outline',
  listed: 'earth-outline',
  unlisted: 'key-outline',
} as const;

/** Replaces the editor when publishing met a newer revision that differs only in its status. */
export function StatusConflictScreen({
  tour,
  onConfirm,
}: {
  tour: AuthoredTour;
  onConfirm(): void;
}) {
  const { t } = useTranslation();
  const publishedStatus = tour.isListed ? 'listed' : 'unlisted';
  const status = tour.status === 'published' ? publishedStatus : 'draft';
  const title = t(`tourAuthoring.statusConflict.titles.${status}`);
  useAnnouncement(title);

  return (
    <StackScreen
      title={t('tourAuthoring.statusConflict.header')}
      backKind="close"
      fallbackHref={LIST_PATHS[getTourScope(tour)]}
    >
      <StatusView
        icon={ICONS[status]}
        title={title}
        message={t('tourAuthoring.statusConflict.message')}
        action={{ label: t('tourAuthoring.statusConflict.confirm'), onPress: onConfirm }}
      />
    </StackScreen>
  );
}
