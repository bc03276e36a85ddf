import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CoverCard } from '@/components/ui/CoverCard';
import { QueryView } from '@/components/ui/QueryView';
import { StatusView } from '@/components/ui/StatusView';
import { TabScreen } from '@/components/ui/TabScreen';
import { useCity } from '@/hooks/content/useCity';
import { useTopics } from '@/hooks/content/useTopics';
import { useTopicLabels } from '@/hooks/topics/useTopicLabels';
import type { Topic } from '@/types/api';

import { RecentAdditions } from './RecentAdditions';

export function TopicsScreen() {
  const { t } = useTranslation();
  const cityName = useCity().data?.name;
  return (
    <TabScreen overline={cityName ?? t('topics.overline')} title={t('common.tabs.topics')}>
      <RecentAdditions />
      <QueryView query={useTopics()} shape="heroes">
        {(topics) =>
          topics.length === 0 ? (
            <StatusView
              icon="library-outline"
              title={t('topics.emptyTitle')}
              message={t('topics.emptyMessage')}
            />
          ) : (
            topics.map((topic) => <TopicCard key={topic.id} topic={topic} />)
          )
        }
      </QueryView>
    </TabScreen>
  );
}

function TopicCard({ topic }: { topic: Topic }) {
  const router = useRouter();
  const { counts, period } = useTopicLabels(topic);
  return (
    <CoverCard
      imageUrl={topic.cover?.url ?? null}
      tintColor={topic.color}
      overline={counts}
      period={period}
      title={topic.title}
      description={topic.intro}
      onPress={() => router.push(`/topics/${topic.id}`)}
    />
  );
}
