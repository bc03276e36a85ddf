import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SPACING } from '@/config/theme';
import { useServices } from '@/context/ServicesContext';
import { useTopics } from '@/hooks/content/useTopics';
import { useAreTopicsHidden } from '@/hooks/map/useAreTopicsHidden';
import type { Topic } from '@/types/api';

interface TopicFilterProps {
  onTopicHidden?(topicId: string): void;
}

function TopicChip({ topic, onTopicHidden }: TopicFilterProps & { topic: Topic }) {
  const { adapters, preferencesStore } = useServices();
  const isHidden = useAreTopicsHidden([topic.id]);

  function toggleTopic(): void {
    adapters.system.triggerHaptic('selection');
    if (!isHidden) onTopicHidden?.(topic.id);
    preferencesStore.setState(({ hiddenTopicIds }) => ({
      hiddenTopicIds: isHidden
        ? hiddenTopicIds.filter((id) => id !== topic.id)
        : [...hiddenTopicIds, topic.id],
    }));
  }

  return (
    <Chip
      isFloating
      label={topic.shortTitle}
      dotColor={topic.color}
      isSelected={!isHidden}
      onPress={toggleTopic}
    />
  );
}

export function TopicFilter({ onTopicHidden }: TopicFilterProps) {
  const { t } = useTranslation();
  const topics = useTopics().data ?? [];
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('map.topicFilter')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {topics.map((topic) => (
        <TopicChip key={topic.id} topic={topic} onTopicHidden={onTopicHidden} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The bottom padding holds the chips' shadow, which the scroll view would clip.
  chips: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
