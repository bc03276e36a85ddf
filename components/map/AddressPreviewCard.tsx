import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Overline } from '@/components/ui/Overline';
import { SPACING } from '@/config/theme';
import type { SearchHit } from '@/types/api';

export function AddressPreviewCard({ hit, onClose }: { hit: SearchHit; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Card isFloating style={styles.card}>
      <View style={styles.texts}>
        <Overline>{t(`search.${hit.kind}`)}</Overline>
        <AppText role="heading" variant="cardTitle">
          {hit.title}
        </AppText>
        {hit.subtitle ? <AppText variant="secondary">{hit.subtitle}</AppText> : null}
      </View>
      <IconButton icon="close" color="textSecondary" label={t('common.close')} onPress={onClose} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  texts: { flex: 1, gap: 2 },
});
