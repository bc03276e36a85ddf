import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SPACING } from '@/config/theme';
import { useServices } from '@/context/ServicesContext';
import { useTopics } from '@/hooks/content/useTopics';
import { usePreference, useSetPreferences } from '@/hooks/usePreferences';

export function TopicFilter({ onTopicHidden }: { onTopicHidden?(topicId: string): void }) {
  const { t } = useTranslation();
  const { adapters } = useServices();
  const topics = useTopics().data ?? [];
  const hiddenTopicIds = usePreference('hiddenTopicIds');
  const setPreferences = useSetPreferences();

  function toggleTopic(topicId: string): void {
    adapters.system.triggerHaptic('selection');
    const isHidden = hiddenTopicIds.includes(topicId);
    if (!isHidden) onTopicHidden?.(topicId);
    setPreferences({
      hiddenTopicIds: isHidden
        ? hiddenTopicIds.filter((id) => id !== topicId)
        : [...hiddenTopicIds, topicId],
    });
  }

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('map.topicFilter')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {topics.map(({ id, shortTitle, color }) => (
        <Chip
          key={id}
          isFloating
          label={shortTitle}
          dotColor={color}
          isSelected={!hiddenTopicIds.includes(id)}
          onPress={() => toggleTopic(id)}
        />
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
