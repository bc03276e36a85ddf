import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { Overline } from '@/components/ui/Overline';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/config/theme';
import { usePlaces } from '@/hooks/content/usePlaces';
import { useTopics } from '@/hooks/content/useTopics';
import { useFormatters } from '@/hooks/useFormatters';
import {
  EMPTY_FILTER,
  PLACE_FEATURES,
  type PlaceFeature,
  type PlaceFilter,
} from '@/types/placeFilter';
import { joinLabels } from '@/utils/joinLabels';
import { countMatches } from '@/utils/placeFilter/countMatches';
import { toggleFeature } from '@/utils/placeFilter/editFilter';
import { countRestrictions } from '@/utils/placeFilter/matchFilter';

import { TopicOptions } from './TopicOptions';

const FEATURE_ICONS: Record<PlaceFeature, IconName> = {
  story: 'document-text-outline',
  pictures: 'images-outline',
  audioOrVideo: 'headset-outline',
  easyLanguage: 'book-outline',
};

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
  const counts = useMemo(() => places && countMatches(places, filter), [places, filter]);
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
      <View style={styles.features}>
        <Overline role="heading">{t('placeFilter.featureSection')}</Overline>
        <View style={styles.chips}>
          {PLACE_FEATURES.map((feature) => (
            <Chip
              key={feature}
              icon={FEATURE_ICONS[feature]}
              label={joinLabels(
                t(`placeFilter.features.${feature}`),
                counts && formatNumber(counts.byFeature[feature]),
              )}
              isSelected={filter.requiredFeatures.includes(feature)}
              onPress={() => setFilter(toggleFeature(filter, feature))}
            />
          ))}
        </View>
      </View>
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
  features: { gap: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  reset: { flexGrow: 1 },
  show: { flexGrow: 4 },
});
