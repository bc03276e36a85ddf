import { useQuery } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useServices } from '@/context/ServicesContext';
import { normalizeTourCode } from '@/utils/tourSharing/tourCode';

/** The target of a scanned QR code or a shared link. */
export function TourCodeLinkScreen() {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code: string }>();
  const { tourLibrary } = useServices();
  const query = useQuery({
    queryKey: ['tour-code', code],
    queryFn: () => tourLibrary.findTourIdByCode(normalizeTourCode(code)),
  });

  return (
    <QueryView
      query={query}
      shape="article"
      renderFrame={(state) => <StackScreen fallbackHref="/tours">{state}</StackScreen>}
      notFound={{
        title: t('tours.notFoundTitle'),
        message: t('tourCode.checkCode'),
        action: { label: t('tours.allTours'), onPress: () => router.dismissTo('/tours') },
      }}
    >
      {(tourId) => <Redirect href={`/tours/${tourId}`} />}
    </QueryView>
  );
}
