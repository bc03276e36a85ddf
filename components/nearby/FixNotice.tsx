import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/config/theme';
import { useFixQuality } from '@/hooks/location/useFixQuality';

export const FixNotice = memo(function FixNotice() {
  const { t } = useTranslation();
  const quality = useFixQuality();
  if (quality === 'good') return null;
  return (
    <View style={styles.notice}>
      <Notice
        icon={quality === 'old' ? 'time-outline' : 'locate-outline'}
        message={t(`nearby.fix.${quality}`)}
      />
    </View>
  );
});

const styles = StyleSheet.create({ notice: { paddingTop: SPACING.md } });
