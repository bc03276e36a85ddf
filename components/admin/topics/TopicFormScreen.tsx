import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useAdminTopics } from '@/hooks/admin/useAdminTopics';

import { EditorDataView } from '../EditorDataView';
import { MissingRecordScreen } from '../MissingRecordScreen';
import { TopicForm } from './TopicForm';

/** Edits the topic of the route's `id`, and creates one on a route without it. */
export function TopicFormScreen() {
  const { t } = useTranslation();
  const { system } = useServices().adapters;
  const { id } = useLocalSearchParams<{ id?: string }>();
  const [newTopicId] = useState(() => system.createUuid());
  const title = t(id ? 'admin.topics.edit' : 'admin.topics.add');
  return (
    <EditorDataView title={title} fallbackHref="/admin/topics" query={useAdminTopics()}>
      {(topics, limits) =>
        id && !topics.some((topic) => topic.id === id) ? (
          <MissingRecordScreen fallbackHref="/admin/topics" />
        ) : (
          <TopicForm title={title} topicId={id ?? newTopicId} topics={topics} limits={limits} />
        )
      }
    </EditorDataView>
  );
}
