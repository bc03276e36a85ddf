import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SPACING } from '@/config/theme';
import { useServices } from '@/context/ServicesContext';
import { useTopics } from '@/hooks/content/useTopics';
import { usePlaceFilter } from '@/hooks/placeFilter/usePlaceFilter';
import type { Topic } from '@/types/api';
import type { PlaceFilter } from '@/types/placeFilter';
import { toggleTopic } from '@/utils/placeFilter/editFilter';
import { listShownCategoryKeys } from '@/utils/placeFilter/matchFilter';

export function TopicFilter({ onChange }: { onChange(filter: PlaceFilter): void }) {
  const { t } = useTranslation();
  const { adapters, preferencesStore } = useServices();
  const topics = useTopics().data ?? [];
  const filter = usePlaceFilter();

  function handlePress(topic: Topic): void {
    adapters.system.triggerHaptic('selection');
    const nextFilter = toggleTopic(filter, topic);
    preferencesStore.setState(nextFilter);
    onChange(nextFilter);
  }

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('map.topicFilter')}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {topics.map((topic) => (
        <Chip
          key={topic.id}
          isFloating
          label={topic.shortTitle}
          dotColor={topic.color}
          isSelected={listShownCategoryKeys(filter, topic).length > 0}
          onPress={() => handlePress(topic)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // As wide as its chips, so that touches beside them reach the map.
  scroller: { alignSelf: 'flex-start', maxWidth: '100%' },
  // The bottom padding holds the chips' shadow, which the scroll view would clip.
  chips: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
