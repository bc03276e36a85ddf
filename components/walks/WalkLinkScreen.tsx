import { useQuery } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { StatusView } from '@/components/ui/StatusView';
import { useServices } from '@/context/ServicesContext';
import { ApiError } from '@/services/api/ApiError';
import { WALK_CREATION_OPTIONS } from '@/services/queryOptions';
import { parseLinkPlaceIds } from '@/utils/walks/walkLink';

const INVALID_LINK_STATUSES: (number | null)[] = [400, 422];

/** The target of a shared walk's link. */
export function WalkLinkScreen() {
  const { t } = useTranslation();
  const { walks } = useServices();
  const placeIds = parseLinkPlaceIds(useLocalSearchParams<{ places?: string }>().places);
  const query = useQuery({
    ...WALK_CREATION_OPTIONS,
    queryKey: ['walk-link', placeIds],
    queryFn() {
      const title = t('walks.titles.shared');
      return walks.createFromPlaces(
        { title, startPosition: null, isRoundTrip: false, keepsOrder: true, suggestion: null },
        placeIds,
      );
    },
  });
  const isInvalid =
    query.error instanceof ApiError && INVALID_LINK_STATUSES.includes(query.error.status);

  return (
    <StackScreen fallbackHref="/tours">
      {isInvalid ? (
        <StatusView
          icon="link-outline"
          title={t('common.unknownLinkTitle')}
          message={t('walks.invalidLink')}
          action={{ label: t('tours.allTours'), onPress: () => router.dismissTo('/tours') }}
        />
      ) : (
        <QueryView query={query} shape="article">
          {(walkId) => <Redirect href={`/tours/${walkId}`} />}
        </QueryView>
      )}
    </StackScreen>
  );
}
