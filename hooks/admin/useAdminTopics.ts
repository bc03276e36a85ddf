import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { deleteTopic, fetchAdminTopics, reorderTopics } from '@/services/api/admin';
import { PRIVATE_QUERY_KEY } from '@/services/queryOptions';
import type { AdminTopic } from '@/types/admin';

import { useContentInvalidation } from './useContentInvalidation';

const TOPICS_QUERY_KEY = [...PRIVATE_QUERY_KEY, 'admin-topics'];
const ORDER_MUTATION_KEY = ['topic-order'];

/** All topics in both languages, drafts included. */
export function useAdminTopics() {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: TOPICS_QUERY_KEY,
    queryFn: () => fetchAdminTopics(apiClient),
    staleTime: 0,
  });
}

/** Shows the new order at once. Quick successive moves reach the server in sequence. */
export function useTopicReorder() {
  const { apiClient, queryClient } = useServices();
  const invalidateContent = useContentInvalidation();
  return useMutation({
    mutationKey: ORDER_MUTATION_KEY,
    scope: { id: 'topic-order' },
    mutationFn: (topics: AdminTopic[]) =>
      reorderTopics(
        apiClient,
        topics.map(({ id }) => id),
      ),
    async onMutate(topics) {
      await queryClient.cancelQueries({ queryKey: TOPICS_QUERY_KEY });
      const previousTopics = queryClient.getQueryData<AdminTopic[]>(TOPICS_QUERY_KEY);
      queryClient.setQueryData(TOPICS_QUERY_KEY, topics);
      return previousTopics;
    },
    onError(_error, _topics, previousTopics) {
      queryClient.setQueryData(TOPICS_QUERY_KEY, previousTopics);
    },
    onSettled() {
      if (queryClient.isMutating({ mutationKey: ORDER_MUTATION_KEY }) === 1) invalidateContent();
    },
  });
}

export function useTopicDeletion(topicId: string) {
  const { apiClient } = useServices();
  const invalidateContent = useContentInvalidation();
  return useMutation({
    mutationFn: () => deleteTopic(apiClient, topicId),
    onSettled: invalidateContent,
  });
}
