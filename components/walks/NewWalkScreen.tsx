import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useServices } from '@/context/ServicesContext';
import { useCity } from '@/hooks/content/useCity';
import { useTopics } from '@/hooks/content/useTopics';
import { usePlaceFilter } from '@/hooks/placeFilter/usePlaceFilter';
import { useWalkStart } from '@/hooks/walks/useWalkStart';
import { WALK_CREATION_OPTIONS } from '@/services/queryOptions';
import { createRandomSeed, TooFewPlacesError } from '@/services/walks/createWalkService';
import type { City, Topic } from '@/types/api';
import type { Coordinate } from '@/types/geo';
import { toWalkFilter } from '@/utils/placeFilter/matchFilter';
import { WALK_DURATIONS_MIN } from '@/utils/walks/walkContent';

import { StartChooser } from './StartChooser';
import { TooFewPlaces } from './TooFewPlaces';

interface Start {
  position: Coordinate;
  isOwnPosition: boolean;
}

interface SuggestionProps {
  durationMin: number;
  start: Start;
  topics: Topic[];
  /** Null asks the visitor for a start. */
  onStartChange(position: Coordinate | null): void;
}

function Suggestion({ durationMin, start, topics, onStartChange }: SuggestionProps) {
  const { t } = useTranslation();
  const { walks } = useServices();
  const filter = toWalkFilter(usePlaceFilter(), topics);
  const query = useQuery({
    ...WALK_CREATION_OPTIONS,
    queryKey: ['walk-suggestion', durationMin, start, filter],
    queryFn: () =>
      walks.createSuggestion(
        {
          title: t(`walks.titles.${start.isOwnPosition ? 'fromHere' : 'fromPoint'}`, {
            durationMin,
          }),
          startPosition: start.position,
          isRoundTrip: false,
          keepsOrder: false,
          suggestion: { durationMin, randomSeed: createRandomSeed(), previousPlaceIds: [] },
        },
        filter,
      ),
  });

  if (query.error instanceof TooFewPlacesError) {
    return (
      <TooFewPlaces
        durationMin={durationMin}
        nearestArea={query.error.nearestArea}
        onStartChange={onStartChange}
      />
    );
  }
  return (
    <QueryView query={query} shape="article">
      {(walkId) => <Redirect href={`/tours/${walkId}`} />}
    </QueryView>
  );
}

interface NewWalkProps {
  city: City;
  durationMin: number;
  shouldLocate: boolean;
}

function NewWalk({ city, durationMin, shouldLocate }: NewWalkProps) {
  const topicsQuery = useTopics();
  const [start, setStart] = useState<Start | null>(null);
  const [isChoosing, setIsChoosing] = useState(!shouldLocate);
  const { status, locate, cancel } = useWalkStart((position) =>
    setStart({ position, isOwnPosition: true }),
  );
  const locateOnce = useEffectEvent(() => shouldLocate && locate());
  useEffect(() => void locateOnce(), []);

  function changeStart(position: Coordinate | null): void {
    cancel();
    setIsChoosing(true);
    setStart(position && { position, isOwnPosition: false });
  }

  if (start) {
    return (
      <QueryView query={topicsQuery} shape="article">
        {(topics) => (
          <Suggestion
            durationMin={durationMin}
            start={start}
            topics={topics}
            onStartChange={changeStart}
          />
        )}
      </QueryView>
    );
  }
  if (status === 'idle' && !isChoosing) return <LoadingPlaceholder shape="article" />;
  return <StartChooser city={city} status={status} onChoose={changeStart} />;
}

/** Finds a start, has a walk of `durationMin` suggested, and replaces itself with that walk. */
export function NewWalkScreen() {
  const params = useLocalSearchParams<{ durationMin?: string; start?: 'choose' }>();
  const cityQuery = useCity();
  const durationMin = Number(params.durationMin);
  if (!WALK_DURATIONS_MIN.includes(durationMin)) return <NotFoundScreen />;
  return (
    <StackScreen fallbackHref="/tours">
      <QueryView query={cityQuery} shape="article">
        {(city) => (
          <NewWalk city={city} durationMin={durationMin} shouldLocate={params.start !== 'choose'} />
        )}
      </QueryView>
    </StackScreen>
  );
}
