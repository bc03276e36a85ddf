import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { Overline } from '@/components/ui/Overline';
import { SPACING } from '@/config/theme';
import type { FilterDraft } from '@/hooks/placeFilter/useFilterDraft';
import { useFormatters } from '@/hooks/useFormatters';
import { PLACE_FEATURES, type PlaceFeature } from '@/types/placeFilter';
import { joinLabels } from '@/utils/joinLabels';
import type { MatchCounts } from '@/utils/placeFilter/countMatches';
import { toggleFeature } from '@/utils/placeFilter/editFilter';

const FEATURE_ICONS: Record<PlaceFeature, IconName> = {
  story: 'document-text-outline',
  pictures: 'images-outline',
  audioOrVideo: 'headset-outline',
  easyLanguage: 'book-outline',
};

interface FeatureOptionsProps {
  draft: FilterDraft;
  /** Undefined until the places have loaded. */
  counts: MatchCounts | undefined;
}

export const FeatureOptions = memo(function FeatureOptions({ draft, counts }: FeatureOptionsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const requiredFeatures = useStore(draft.store, (filter) => filter.requiredFeatures);

  return (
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
            isSelected={requiredFeatures.includes(feature)}
            onPress={() => draft.update((filter) => toggleFeature(filter, feature))}
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  features: { gap: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
