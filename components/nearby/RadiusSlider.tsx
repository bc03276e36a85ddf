import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Slider } from '@/components/ui/Slider';
import { SCREEN_PADDING } from '@/config/theme';
import { useRadiusFormatter } from '@/hooks/nearby/useRadiusFormatter';
import { usePreference, useSetPreferences } from '@/hooks/usePreferences';
import { MAX_RADIUS_M, MIN_RADIUS_M, RADIUS_STEP_M } from '@/utils/nearbyPlaces';

export const RadiusSlider = memo(function RadiusSlider() {
  const { t } = useTranslation();
  const formatRadius = useRadiusFormatter();
  const radiusM = usePreference('nearbyRadiusM');
  const setPreferences = useSetPreferences();
  return (
    <View style={styles.container}>
      <Slider
        label={t('nearby.radius')}
        valueText={formatRadius(radiusM)}
        value={radiusM}
        minimumValue={MIN_RADIUS_M}
        maximumValue={MAX_RADIUS_M}
        step={RADIUS_STEP_M}
        minimumLabel={formatRadius(MIN_RADIUS_M)}
        maximumLabel={formatRadius(MAX_RADIUS_M)}
        onValueChange={(nearbyRadiusM) => setPreferences({ nearbyRadiusM })}
      />
      <Divider />
    </View>
  );
});

const styles = StyleSheet.create({ container: { paddingHorizontal: SCREEN_PADDING } });
