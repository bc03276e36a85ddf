import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { DockedMiniPlayer } from '@/components/tourRun/DockedMiniPlayer';
import { ActionBar } from '@/components/ui/ActionBar';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useServices } from '@/context/ServicesContext';
import { RemembranceScope } from '@/context/ThemeContext';
import { usePlace } from '@/hooks/content/usePlace';
import { useNavigationSession, useNavigationValue } from '@/hooks/navigation/useNavigationSession';
import { useTourRun } from '@/hooks/tourRun/useTourRun';
import { useWalk } from '@/hooks/walks/useWalks';
import type { Destination } from '@/types/navigation';

import { NavigationStatus } from './NavigationStatus';
import { RouteGuidance } from './RouteGuidance';

function StatusFrame({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const footer = useTourRun() && (
    <ActionBar>
      <DockedMiniPlayer />
    </ActionBar>
  );
  return (
    <StackScreen title={t('navigation.title')} backKind="close" footer={footer}>
      {children}
    </StackScreen>
  );
}

function PlaceNavigation({ place }: { place: Destination }) {
  const restart = useNavigationSession(place);
  const route = useNavigationValue((navigation) => navigation.route);
  const isIdle = useStore(useServices().navigation.store, (state) => state.isIdle);
  if (route && !isIdle) return <RouteGuidance place={place} route={route} />;
  return (
    <StatusFrame>
      <NavigationStatus place={place} onRestart={restart} />
    </StatusFrame>
  );
}

function DestinationQuery({ placeId }: { placeId: string }) {
  return (
    <QueryView
      query={usePlace(placeId)}
      renderFrame={(state) => <StatusFrame>{state}</StatusFrame>}
    >
      {(place) => (
        <RemembranceScope isActive={place.isSensitive}>
          <PlaceNavigation key={place.id} place={place} />
        </RemembranceScope>
      )}
    </QueryView>
  );
}

/** The walk is named by its ID, which keeps its start out of the route's parameters. */
function WalkStartNavigation({ walkId }: { walkId: string }) {
  const { t } = useTranslation();
  const position = useWalk(walkId)?.plan.startPosition;
  const start = useMemo(
    () =>
      position && {
        ...position,
        id: null,
        title: t('walks.startName'),
        isSensitive: false,
      },
    [position, t],
  );
  return start ? <PlaceNavigation place={start} /> : <NotFoundScreen />;
}

export function NavigationScreen() {
  const { placeId, walkId } = useLocalSearchParams<{ placeId?: string; walkId?: string }>();
  if (walkId) return <WalkStartNavigation walkId={walkId} />;
  return placeId ? <DestinationQuery placeId={placeId} /> : <NotFoundScreen />;
}
