import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/config/theme';
import { usePlaces } from '@/hooks/content/usePlaces';
import { useTopics } from '@/hooks/content/useTopics';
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
  const [filter, setFilter] = useState(initialFilter);
  const topicsQuery = useTopics();
  const places = usePlaces({ refetchOnMount: false }).data;
  // A tap renders its check mark at once, and the counts afterwards.
  const countedFilter = useDeferredValue(filter);
  const counts = useMemo(
    () => places && countMatches(places, countedFilter),
    [places, countedFilter],
  );
  const isActive = countRestrictions(filter, topicsQuery.data ?? []) > 0;
  const close = () => onClose(filter);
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
            onPress={() => setFilter(EMPTY_FILTER)}
          />
          <Button label={showLabel} style={styles.show} onPress={close} />
        </View>
      }
    >
      <FeatureOptions
        requiredFeatures={filter.requiredFeatures}
        counts={counts}
        onChange={setFilter}
      />
      <QueryView query={topicsQuery}>
        {(topics) =>
          topics.map((topic) => (
            <TopicOptions
              key={topic.id}
              topic={topic}
              filter={filter}
              counts={counts}
              onChange={setFilter}
            />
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
