import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ReviewQueueRow } from '@/components/review/ReviewQueueRow';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { StackScreen } from '@/components/ui/StackScreen';

import { ReportsRow } from './ReportsRow';

const CONTENT_LINKS = [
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

type Link = (typeof CONTENT_LINKS | typeof TEAM_LINKS)[number];

export function AdminHubScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const renderLink = ({ href, icon, titleKey }: Link) => (
    <ListRow key={href} icon={icon} title={t(titleKey)} onPress={() => router.push(href)} />
  );
  return (
    <StackScreen title={t('admin.title')} fallbackHref="/account">
      <ListSection title={t('admin.sections.content')}>{CONTENT_LINKS.map(renderLink)}</ListSection>
      <ListSection title={t('admin.sections.inbox')}>
        <ReviewQueueRow />
        <ReportsRow />
      </ListSection>
      <ListSection title={t('admin.sections.team')}>{TEAM_LINKS.map(renderLink)}</ListSection>
    </StackScreen>
  );
}
