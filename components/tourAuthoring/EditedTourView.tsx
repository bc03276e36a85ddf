import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { StatusView } from '@/components/ui/StatusView';
import { useCity } from '@/hooks/content/useCity';
import type { EditedTour } from '@/hooks/tourAuthoring/useTourEdits';
import { useAuthoredTour, useTourSync } from '@/hooks/tourAuthoring/useTourWorkspace';
import type { TourScope } from '@/types/tourAuthoring';
import { toTourContent } from '@/utils/tourAuthoring/tourContent';

import { LIST_PATHS } from './tourPaths';

interface EditedTourViewProps {
  scope: TourScope;
  children(editedTour: EditedTour): ReactNode;
}

/** Loads the route's tour, from the device first, with full-screen loading and error states. */
export function EditedTourView({ scope, children }: EditedTourViewProps) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { tour, draft } = useAuthoredTour(id);
  const savedContent = useMemo(() => tour && toTourContent(tour), [tour]);
  const content = draft?.content ?? savedContent;
  const syncQuery = useTourSync(scope);
  const cityQuery = useCity();
  const renderFrame = (state: ReactNode) => (
    <StackScreen fallbackHref={LIST_PATHS[scope]}>{state}</StackScreen>
  );

  if (content) {
    return (
      <QueryView shape="fields" query={cityQuery} renderFrame={renderFrame}>
        {(city) => children({ id, scope, content, tour, draft, city })}
      </QueryView>
    );
  }
  const isSynced = syncQuery.isSuccess && !syncQuery.isFetching;
  return (
    <QueryView
      shape="fields"
      query={{ ...syncQuery, data: isSynced || undefined }}
      renderFrame={renderFrame}
    >
      {() =>
        renderFrame(
          <StatusView
            icon="footsteps-outline"
            title={t('tours.notFoundTitle')}
            message={t('errors.notFound')}
            action={{
              label: t(`tourAuthoring.list.title.${scope}`),
              onPress: () => router.dismissTo(LIST_PATHS[scope]),
            }}
          />,
        )
      }
    </QueryView>
  );
}
