import { useMemo, type PropsWithChildren } from 'react';

import { TopicsContext } from '@/context/TopicsContext';
import { useTopics } from '@/hooks/content/useTopics';

/** One query observer for all rows. With their own, each row would revalidate as it mounts. */
export function TopicsProvider({ children }: PropsWithChildren) {
  const { data: topics, refetch } = useTopics();
  const value = useMemo(
    () => ({ topics, loadTopics: () => void refetch({ cancelRefetch: false }) }),
    [topics, refetch],
  );
  return <TopicsContext value={value}>{children}</TopicsContext>;
}
