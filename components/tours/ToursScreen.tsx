import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CreateTourCard } from '@/components/tourAuthoring/CreateTourCard';
import { TourCodeField } from '@/components/tourSharing/TourCodeField';
import { Button } from '@/components/ui/Button';
import { DeferredUpdate } from '@/components/ui/DeferredUpdate';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { StatusView } from '@/components/ui/StatusView';
import { TabScreen } from '@/components/ui/TabScreen';
import { SavedPlacesButton } from '@/components/walks/SavedPlacesButton';
import { SuggestionCard } from '@/components/walks/SuggestionCard';
import { useLocalTourRevalidation, useStartedTours, useTours } from '@/hooks/content/useTours';
import { useLocationFix, useLocationWatch } from '@/hooks/location/useLocation';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useLanguage } from '@/hooks/useLanguage';
import { useWalks } from '@/hooks/walks/useWalks';
import { createNextPageLoader } from '@/services/createNextPageLoader';
import type { TourSummary } from '@/types/api';
import { getOtherLanguage } from '@/utils/resolveLanguage';

import { TourSection } from './TourSection';

const MIN_MOVEMENT_M = 20;

function ShowMoreButton({ query }: { query: ReturnType<typeof useTours> }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!query.hasNextPage) return null;
  return (
    <>
      <FieldError message={query.isFetchNextPageError ? getErrorMessage(query.error) : null} />
      <Button
        label={t('tours.showMore')}
        variant="secondary"
        isLoading={query.isFetchingNextPage}
        onPress={createNextPageLoader(query)}
      />
    </>
  );
}

export function ToursScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const otherLanguage = getOtherLanguage(language);
  const query = useTours({ language });
  const otherLanguageQuery = useTours({ language: otherLanguage });
  const startedTours = useStartedTours();
  const omitStarted = (tours: TourSummary[] = []) =>
    tours.filter((tour) => !startedTours.some(({ id }) => id === tour.id));
  const unstartedWalks = omitStarted(useWalks().map(({ tour }) => tour));
  const origin = useLocationFix(MIN_MOVEMENT_M);
  useLocalTourRevalidation();
  useLocationWatch();

  // Starting or finishing a tour and planning a walk change this screen while it is covered.
  return (
    <DeferredUpdate>
      <TabScreen
        overline={t('tours.overline')}
        title={t('tours.title')}
        right={
          <IconButton
            variant="floating"
            icon="add"
            label={t('tourAuthoring.list.create')}
            onPress={() => router.push('/my-tours/new')}
          />
        }
      >
        <TourSection title={t('tours.resume')} tours={startedTours} />
        <SuggestionCard />
        <TourCodeField trailing={<SavedPlacesButton />} />
        <TourSection title={t('walks.lastWalk')} tours={unstartedWalks} />
        <QueryView query={query} shape="cards">
          {(tours) => (
            <>
              <TourSection
                title={t('tours.fromMuseum')}
                tours={omitStarted(tours).filter((tour) => tour.curated)}
                origin={origin}
              />
              <TourSection
                title={t('tours.fromEducators')}
                tours={omitStarted(tours).filter((tour) => !tour.curated)}
                origin={origin}
              />
              <ShowMoreButton query={query} />
              {tours.length === 0 && otherLanguageQuery.data?.length === 0 && (
                <StatusView
                  icon="headset-outline"
                  title={t('tours.emptyTitle')}
                  message={t('tours.emptyMessage')}
                  action={{
                    label: t('tours.browseTopics'),
                    onPress: () => router.navigate('/topics'),
                  }}
                />
              )}
            </>
          )}
        </QueryView>
        <TourSection
          title={t(`tours.inLanguage.${otherLanguage}`)}
          tours={omitStarted(otherLanguageQuery.data)}
          origin={origin}
        />
        <ShowMoreButton query={otherLanguageQuery} />
        <CreateTourCard />
      </TabScreen>
    </DeferredUpdate>
  );
}
