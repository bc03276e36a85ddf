import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TourSection } from '@/components/tours/TourSection';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { Notice } from '@/components/ui/Notice';
import { SCREEN_PADDING, SPACING } from '@/config/theme';
import { useTours } from '@/hooks/content/useTours';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useLanguage } from '@/hooks/useLanguage';
import type { Topic } from '@/types/api';

/** The topic's curated tours in the app's language, or in the other one when it has none. */
export function TopicTours({ topic }: { topic: Topic }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const { data, error, refetch } = useTours({ topicId: topic.id });
  const curatedTours = data?.filter((tour) => tour.curated) ?? [];
  const localTours = curatedTours.filter((tour) => tour.language === language);
  return (
    <View style={styles.tours}>
      {!data && !error && <LoadingPlaceholder shape="cards" itemCount={topic.tourCount} />}
      {!data && error && (
        <Notice
          title={t('topics.tours')}
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      <TourSection
        title={t('topics.tours')}
        tours={localTours.length > 0 ? localTours : curatedTours}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tours: { paddingTop: SPACING.xxl, paddingHorizontal: SCREEN_PADDING },
});
