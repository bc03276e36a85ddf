import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Slider } from '@/components/ui/Slider';
import { SPACING } from '@/config/theme';
import { usePreference, useSetPreferences } from '@/hooks/usePreferences';
import type { HistoricalMap } from '@/types/api';
import { OPACITY_STEP } from '@/utils/historicalLayer';

export function OpacityControl({ historicalMap }: { historicalMap: HistoricalMap }) {
  const { t } = useTranslation();
  const opacity = usePreference('historicalMapOpacity');
  const setPreferences = useSetPreferences();
  const setOpacity = (historicalMapOpacity: number) => setPreferences({ historicalMapOpacity });
  const opacityText = t('common.percent', { percent: opacity });

  function stepOpacity(step: number): void {
    setOpacity(opacity + step);
    AccessibilityInfo.announceForAccessibility(t('common.percent', { percent: opacity + step }));
  }

  return (
    <View>
      <Slider
        label={t('historicalMaps.opacity')}
        valueText={opacityText}
        value={opacity}
        minimumValue={0}
        maximumValue={100}
        step={OPACITY_STEP}
        minimumLabel={t('historicalMaps.today')}
        maximumLabel={String(historicalMap.year)}
        onValueChange={setOpacity}
      />
      <View style={styles.footer}>
        <AppText variant="secondary" numberOfLines={2} style={styles.credit}>
          {opacityText} · {historicalMap.credit}
        </AppText>
        <IconButton
          isRepeatable
          icon="remove-circle-outline"
          color="textSecondary"
          label={t('historicalMaps.decreaseOpacity')}
          disabled={opacity <= 0}
          onPress={() => stepOpacity(-OPACITY_STEP)}
        />
        <IconButton
          isRepeatable
          icon="add-circle-outline"
          color="textSecondary"
          label={t('historicalMaps.increaseOpacity')}
          disabled={opacity >= 100}
          onPress={() => stepOpacity(OPACITY_STEP)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  credit: { flex: 1 },
});
