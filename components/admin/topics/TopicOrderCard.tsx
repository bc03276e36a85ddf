import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { MoveButtons, type MoveButtonsProps } from '@/components/forms/MoveButtons';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { IconLabel } from '@/components/ui/IconLabel';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/config/theme';
import { usePlaceCountLabel } from '@/hooks/topics/usePlaceCountLabel';
import { useTranslationSelector } from '@/hooks/admin/useTranslationSelector';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { AdminTopic } from '@/types/admin';
import { joinLabels } from '@/utils/joinLabels';

import { TopicPin } from '@/components/map/TopicPin';

import { TopicActions } from './TopicActions';

export function TopicOrderCard({ topic, ...moveProps }: MoveButtonsProps & { topic: AdminTopic }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatTopicPeriod } = useFormatters();
  const hasLargeText = useHasLargeText();
  const title = useTranslationSelector()(topic.title);
  const placeCountLabel = usePlaceCountLabel(topic.placeCount);
  const period = formatTopicPeriod(topic.periodStart, topic.periodEnd);
  const isPublished = topic.status === 'published';

  return (
    <Card isPadded={false}>
      <Touchable style={styles.content} onPress={() => router.push(`/admin/topics/${topic.id}`)}>
        {!hasLargeText && <TopicPin color={topic.color} icon={topic.icon} size={48} />}
        <View style={styles.texts}>
          <AppText variant="rowTitle" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="secondary">{joinLabels(period, placeCountLabel)}</AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Touchable>
      <Divider inset={SPACING.lg} />
      <View style={styles.footer}>
        <View style={styles.status}>
          <IconLabel
            icon={isPublished ? 'eye-outline' : 'eye-off-outline'}
            color={isPublished ? 'success' : 'textSecondary'}
            label={t(`admin.topics.${topic.status}`)}
          />
        </View>
        <View style={styles.controls}>
          <MoveButtons name={title} {...moveProps} />
          {moveProps.itemCount > 1 && (
            <Sortable.Handle>
              <View aria-hidden testID={`drag-handle-${topic.id}`} style={styles.handle}>
                <Icon name="reorder-three" size={24} color="textSecondary" />
              </View>
            </Sortable.Handle>
          )}
        </View>
      </View>
      <TopicActions topic={topic} title={title} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  texts: { flex: 1, gap: 2 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  status: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  controls: { flexDirection: 'row' },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
