import type { Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { StatusView } from '@/components/ui/StatusView';
import { useServices } from '@/context/ServicesContext';
import { useCity } from '@/hooks/content/useCity';
import { useTopics } from '@/hooks/content/useTopics';
import { usePlaceVersion } from '@/hooks/placeEditing/useEditablePlaces';
import { usePlaceDraftHandle } from '@/hooks/placeEditing/usePlaceDraft';
import { useHasEarlierSubmission } from '@/hooks/placeEditing/usePlaceSubmission';
import { useGoBack } from '@/hooks/useGoBack';
import { useLanguage } from '@/hooks/useLanguage';
import type { PlaceFormMode, PlaceVersion, TopicOption } from '@/types/placeEditing';
import { createNewVersion } from '@/utils/placeEditing/placeVersions';

import { PlaceForm } from './PlaceForm';

interface PlaceFormScreenProps {
  mode: PlaceFormMode;
  /** Null for a new place. */
  placeId: string | null;
  title: string;
  fallbackHref: Href;
  /** Defaults to the published topics. */
  topics?: TopicOption[];
  /** Actions on an existing place, shown below the fields. */
  renderActions(version: PlaceVersion): ReactNode;
}

/** A draft that is still being sent cannot be edited: its success removes it and its files. */
export function PlaceFormScreen(props: PlaceFormScreenProps) {
  const { t } = useTranslation();
  const { mode, placeId, title, fallbackHref } = props;
  const hasEarlierSubmission = useHasEarlierSubmission(usePlaceDraftHandle(mode, placeId));
  if (!hasEarlierSubmission) return <PlaceFormLoader {...props} />;
  return (
    <StackScreen title={title} fallbackHref={fallbackHref}>
      <StatusView
        icon="cloud-upload-outline"
        title={t('placeEditing.stillSending.title')}
        message={t('placeEditing.stillSending.message')}
      />
    </StackScreen>
  );
}

/** Loads what the form needs. With a stored draft it also opens offline. */
function PlaceFormLoader({ mode, placeId, title, fallbackHref, ...props }: PlaceFormScreenProps) {
  const { t } = useTranslation();
  const { adapters } = useServices();
  const goBack = useGoBack(fallbackHref);
  const language = useLanguage();
  const draft = usePlaceDraftHandle(mode, placeId);
  const createSession = () => ({
    key: adapters.system.createUuid(),
    draftBase: draft.read()?.base,
    newVersion: placeId
      ? undefined
      : createNewVersion(adapters.system.createUuid(), mode === 'editor' ? 'de' : language),
  });
  const [{ key, draftBase, newVersion }, setSession] = useState(createSession);
  const cityQuery = useCity();
  const topicsQuery = useTopics();
  const versionQuery = usePlaceVersion(mode, placeId);

  const city = cityQuery.data;
  const topics = props.topics ?? topicsQuery.data;
  const latest = versionQuery.data ?? draftBase ?? newVersion;
  const failedQueries = [cityQuery, topicsQuery, versionQuery].filter(({ isError }) => isError);
  const data = city && topics && latest && { city, topics, latest };
  const query = {
    data,
    error: data ? null : failedQueries[0]?.error,
    refetch: () => Promise.all(failedQueries.map(({ refetch }) => refetch())),
  };

  const header = { title, fallbackHref };
  return (
    <QueryView
      query={query}
      shape="fields"
      notFound={{ action: { label: t('common.back'), onPress: goBack } }}
      renderFrame={(state) => <StackScreen {...header}>{state}</StackScreen>}
    >
      {(loaded) => (
        <PlaceForm
          key={key}
          {...loaded}
          mode={mode}
          placeId={placeId}
          header={header}
          onRestart={() => setSession(createSession())}
        >
          {loaded.latest.status !== null && props.renderActions(loaded.latest)}
        </PlaceForm>
      )}
    </QueryView>
  );
}
