import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useGuidance, useNavigationValue } from '@/hooks/navigation/useNavigationSession';
import { useFormatters } from '@/hooks/useFormatters';
import { useGoBack } from '@/hooks/useGoBack';
import { hasErrorCode } from '@/services/api/ApiError';
import type { MeasuredRoute } from '@/utils/navigation/measuredRoute';

import { MAX_CARD_FONT_SCALE } from './cardFontScale';

/** Above this scale the End button shows an icon instead of its label. */
const MAX_LABEL_FONT_SCALE = 1.15;

export function RemainingWalkCard({ route, title }: { route: MeasuredRoute; title: string }) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  const { remainingDistanceM, remainingDurationMin } = useGuidance(route);
  const rerouteError = useNavigationValue(({ error }) => error);
  const goBack = useGoBack();
  const isCompact = useWindowDimensions().fontScale > MAX_LABEL_FONT_SCALE;
  const errorKey = hasErrorCode(rerouteError, 'offline') ? 'rerouteOffline' : 'rerouteFailed';

  return (
    <>
      {rerouteError && <Notice tone="error" message={t(`navigation.${errorKey}`)} />}
      <Card isFloating style={styles.card}>
        <View style={styles.text}>
          <AppText variant="cardTitle" maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}>
            {`${formatDuration(remainingDurationMin)} · ${formatDistance(remainingDistanceM)}`}
          </AppText>
          <AppText
            variant="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}
          >
            {t('navigation.destination', { title })}
          </AppText>
        </View>
        {isCompact ? (
          <IconButton icon="close" label={t('navigation.end')} onPress={goBack} />
        ) : (
          <Button variant="secondary" label={t('navigation.end')} onPress={goBack} />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 2 },
});
