import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Overline } from '@/components/ui/Overline';
import { SPACING } from '@/config/theme';
import { useSetPreferences } from '@/hooks/usePreferences';
import type { HistoricalMap } from '@/types/api';

import { OpacityControl } from './OpacityControl';

export function HistoricalMapCard({ historicalMap }: { historicalMap: HistoricalMap }) {
  const { t } = useTranslation();
  const setPreferences = useSetPreferences();
  return (
    <Card isFloating style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Overline>{t('historicalMaps.overline')}</Overline>
          <AppText variant="cardTitle" numberOfLines={2}>
            {historicalMap.year} · {historicalMap.title}
          </AppText>
        </View>
        <IconButton
          icon="close"
          label={t('historicalMaps.hide')}
          onPress={() => setPreferences({ historicalMapId: null })}
        />
      </View>
      <OpacityControl historicalMap={historicalMap} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  titles: { flex: 1, gap: 2 },
});
