import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/config/theme';
import { usePlaces } from '@/hooks/content/usePlaces';
import { useTopics } from '@/hooks/content/useTopics';
import { useFilterDraft } from '@/hooks/placeFilter/useFilterDraft';
import { useFormatters } from '@/hooks/useFormatters';
import { EMPTY_FILTER, type PlaceFilter } from '@/types/placeFilter';
import { countMatches } from '@/utils/placeFilter/countMatches';
import { countRestrictions } from '@/utils/placeFilter/matchFilter';

import { FeatureOptions } from './FeatureOptions';
import { TopicOptions } from './TopicOptions';

interface FilterSheetProps {
  initialFilter: PlaceFilter;
  /** Every way of closing keeps the choices. */
  onClose(filter: PlaceFilter): void;
}

/** Edits a copy of the filter, so that the map behind it is clustered once, on closing. */
export function FilterSheet({ initialFilter, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  // A tap renders its check mark at once, and the sheet with its counts afterwards.
  const { draft, deferredFilter } = useFilterDraft(initialFilter);
  const topicsQuery = useTopics();
  const places = usePlaces({ refetchOnMount: false }).data;
  const counts = useMemo(
    () => places && countMatches(places, deferredFilter),
    [places, deferredFilter],
  );
  const isActive = countRestrictions(deferredFilter, topicsQuery.data ?? []) > 0;
  const close = () => onClose(draft.store.getState());
  const showLabel = counts
    ? t('placeFilter.show', { count: counts.total, formattedCount: formatNumber(counts.total) })
    : t('common.done');

  return (
    <Sheet
      isVisible
      title={t('placeFilter.title')}
      onClose={close}
      footer={
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={t('placeFilter.reset')}
            disabled={!isActive}
            style={styles.reset}
            onPress={() => draft.update(() => EMPTY_FILTER)}
          />
          <Button label={showLabel} style={styles.show} onPress={close} />
        </View>
      }
    >
      <FeatureOptions draft={draft} counts={counts} />
      <QueryView query={topicsQuery}>
        {(topics) =>
          topics.map((topic) => (
            <TopicOptions key={topic.id} topic={topic} draft={draft} counts={counts} />
          ))
        }
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  reset: { flexGrow: 1 },
  show: { flexGrow: 4 },
});
