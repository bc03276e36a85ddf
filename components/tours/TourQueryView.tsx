import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useTour } from '@/hooks/content/useTours';
import type { Tour } from '@/types/api';

interface TourQueryViewProps {
  tourId: string;
  children(tour: Tour): ReactNode;
}

/** Loads a tour, with full-screen loading, error and "Tour not found" states. */
export function TourQueryView({ tourId, children }: TourQueryViewProps) {
  const { t } = useTranslation();
  return (
    <QueryView
      query={useTour(tourId)}
      shape="article"
      renderFrame={(state) => <StackScreen fallbackHref="/tours">{state}</StackScreen>}
      notFound={{
        title: t('tours.notFoundTitle'),
        message: t('tours.notFoundMessage'),
        action: { label: t('tours.allTours'), onPress: () => router.dismissTo('/tours') },
      }}
    >
      {children}
    </QueryView>
  );
}
