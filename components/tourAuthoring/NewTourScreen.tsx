import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { TourQueryView } from '@/components/tours/TourQueryView';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { StackScreen } from '@/components/ui/StackScreen';
import { useServices } from '@/context/ServicesContext';
import { useTourWorkspace } from '@/hooks/tourAuthoring/useTourWorkspace';
import { useLanguage } from '@/hooks/useLanguage';
import type { Tour } from '@/types/api';
import type { TourScope } from '@/types/tourAuthoring';
import { copyPublishedTour, createEmptyContent } from '@/utils/tourAuthoring/tourContent';

import { getEditorPath, LIST_PATHS } from './tourPaths';

function DraftCreator({ scope, sourceTour }: { scope: TourScope; sourceTour?: Tour }) {
  const { system } = useServices().adapters;
  const language = useLanguage();
  const workspace = useTourWorkspace();
  const isHydrated = useStore(workspace.store, (state) => state.isHydrated);
  // The sign-in screen may still lie on top, and `replace` would then replace that one.
  const isFocused = useIsFocused();
  const hasCreatedDraft = useRef(false);

  useEffect(() => {
    if (!isHydrated || !isFocused || hasCreatedDraft.current) return;
    hasCreatedDraft.current = true;
    const content = sourceTour
      ? copyPublishedTour(sourceTour, () => system.createUuid())
      : createEmptyContent(language);
    const tourId = workspace.createDraft(
      { scope, content, isValid: sourceTour !== undefined },
      content,
    );
    router.replace(getEditorPath(scope, tourId));
  }, [isHydrated, isFocused, language, scope, sourceTour, system, workspace]);

  return (
    <StackScreen backKind="close" fallbackHref={LIST_PATHS[scope]}>
      <LoadingPlaceholder />
    </StackScreen>
  );
}

/** Creates a draft, empty or copied from the tour `sourceTourId`, and opens it in the editor. */
export function NewTourScreen({ scope }: { scope: TourScope }) {
  const { sourceTourId } = useLocalSearchParams<{ sourceTourId?: string }>();
  if (!sourceTourId) return <DraftCreator scope={scope} />;
  return (
    <TourQueryView tourId={sourceTourId}>
      {(tour) => <DraftCreator scope={scope} sourceTour={tour} />}
    </TourQueryView>
  );
}
