import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DeferredMount } from '@/components/ui/DeferredMount';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { StatusView } from '@/components/ui/StatusView';
import { RemembranceScope } from '@/context/ThemeContext';
import { useTopics } from '@/hooks/content/useTopics';
import type { Topic } from '@/types/api';

import { TopicIntro } from './TopicIntro';
import { TopicPlaceList } from './TopicPlaceList';
import { TopicTours } from './TopicTours';

export function TopicScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryView
      query={useTopics()}
      shape="article"
      renderFrame={(state) => <StackScreen fallbackHref="/topics">{state}</StackScreen>}
    >
      {(topics) => {
        const topic = topics.find((candidate) => candidate.id === id);
        return topic ? <TopicDetail key={topic.id} topic={topic} /> : <TopicNotFound />;
      }}
    </QueryView>
  );
}

function TopicDetail({ topic }: { topic: Topic }) {
  const header = (
    <>
      <TopicIntro topic={topic} />
      {topic.tourCount > 0 && (
        <DeferredMount>
          <TopicTours topic={topic} />
        </DeferredMount>
      )}
    </>
  );
  return (
    <RemembranceScope isActive={topic.categories.some(({ isSensitive }) => isSensitive)}>
      <HeroScreen title={topic.title} fallbackHref="/topics">
        {(scrollProps) => <TopicPlaceList topic={topic} header={header} {...scrollProps} />}
      </HeroScreen>
    </RemembranceScope>
  );
}

function TopicNotFound() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <StackScreen fallbackHref="/topics">
      <StatusView
        icon="help-outline"
        title={t('topics.notFound')}
        message={t('errors.notFound')}
        action={{ label: t('topics.showAll'), onPress: () => router.dismissTo('/topics') }}
      />
    </StackScreen>
  );
}
