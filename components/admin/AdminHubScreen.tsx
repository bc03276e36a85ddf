import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDigestUpdate, useOverview } from '@/hooks/admin/useOverview';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { PLACE_GAPS } from '@/types/admin';
import { joinLabels } from '@/utils/joinLabels';

import { PendingCountRow } from './PendingCountRow';

const PENDING_LINKS = [
  { name: 'proposals', href: '/admin/review', icon: 'file-tray-outline' },
  { name: 'corrections', href: '/admin/corrections', icon: 'chatbox-ellipses-outline' },
  { name: 'reportedTours', href: '/admin/reports', icon: 'flag-outline' },
] as const;

const GAP_ICONS = {
  english: 'language-outline',
  englishFate: 'person-outline',
  credit: 'ribbon-outline',
  description: 'eye-outline',
  position: 'locate-outline',
} as const;

const COLLECTION_LINKS = [
  { href: '/admin/places', icon: 'location-outline', titleKey: 'placeEditing.list.title' },
  { href: '/admin/topics', icon: 'library-outline', titleKey: 'admin.topics.title' },
  { href: '/admin/tours', icon: 'headset-outline', titleKey: 'tourAuthoring.list.title.curated' },
  { href: '/admin/historical-maps', icon: 'layers-outline', titleKey: 'admin.maps.title' },
  { href: '/admin/import', icon: 'swap-vertical-outline', titleKey: 'placeImport.title' },
] as const;

const TEAM_LINKS = [
  { href: '/admin/people', icon: 'people-outline', titleKey: 'users.title' },
  { href: '/admin/changes', icon: 'time-outline', titleKey: 'changes.title' },
] as const;

type Link = (typeof COLLECTION_LINKS | typeof TEAM_LINKS)[number];

/** The links work without the counts, so that unsent drafts can be reached offline. */
export function AdminHubScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatNumber } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { data: overview, error, refetch } = useOverview();
  const digestUpdate = useDigestUpdate();
  const counts = overview?.collectionCounts;
  const valueByHref: Partial<Record<Link['href'], string>> | undefined = counts && {
    '/admin/places': formatNumber(counts.places),
    '/admin/topics': joinLabels(
      formatNumber(counts.topics),
      counts.draftTopics > 0 ? t('overview.draftCount', { count: counts.draftTopics }) : null,
    ),
    '/admin/tours': formatNumber(counts.tours),
    '/admin/historical-maps': formatNumber(counts.historicalMaps),
  };

  const renderLink = ({ href, icon, titleKey }: Link) => (
    <ListRow
      key={href}
      icon={icon}
      title={t(titleKey)}
      value={valueByHref?.[href]}
      onPress={() => router.push(href)}
    />
  );

  return (
    <StackScreen title={t('admin.title')} fallbackHref="/account">
      {error && (
        <Notice
          tone="warning"
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      <ListSection title={t('overview.sections.pending')}>
        {PENDING_LINKS.map(({ name, href, icon }) => (
          <PendingCountRow
            key={name}
            icon={icon}
            title={t(`overview.pending.${name}`)}
            count={overview?.pendingCounts[name]}
            onPress={() => router.push(href)}
          />
        ))}
      </ListSection>
      <ListSection title={t('overview.sections.gaps')} footnote={t('overview.gapsFootnote')}>
        {PLACE_GAPS.map((gap) => (
          <ListRow
            key={gap}
            icon={GAP_ICONS[gap]}
            title={t(`overview.gaps.${gap}`)}
            value={overview && formatNumber(overview.gapCounts[gap])}
            onPress={() => router.push({ pathname: '/admin/places', params: { gap } })}
          />
        ))}
      </ListSection>
      <ListSection title={t('overview.sections.collection')}>
        {COLLECTION_LINKS.map(renderLink)}
      </ListSection>
      <ListSection title={t('overview.sections.team')}>
        {TEAM_LINKS.map(renderLink)}
        {overview && (
          <SwitchRow
            icon="mail-outline"
            title={t('overview.digest.title')}
            subtitle={t('overview.digest.description')}
            value={overview.isDigestEnabled}
            disabled={digestUpdate.isPending}
            onChange={(isEnabled) =>
              digestUpdate.mutate(isEnabled, {
                onError: (updateError) => toast.error(getErrorMessage(updateError)),
              })
            }
          />
        )}
      </ListSection>
    </StackScreen>
  );
}
