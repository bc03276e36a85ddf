import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Overline } from '@/components/ui/Overline';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/config/theme';
import { createThemedStyles, DarkScope, useTheme } from '@/context/ThemeContext';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { WALK_DURATIONS_MIN } from '@/utils/walks/walkContent';

const LOOP_POINTS = [
  [10, 58],
  [20, 18],
  [56, 8],
  [86, 36],
  [56, 66],
];

function LoopDrawing() {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={94} height={74}>
        <Polygon
          points={LOOP_POINTS.join(' ')}
          fill="none"
          stroke={colors.accentFill}
          strokeWidth={3}
        />
        {LOOP_POINTS.map(([x, y], index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={index === 0 ? 7 : 5}
            fill={index === 0 ? colors.accentFill : colors.surface}
            stroke={colors.text}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </View>
  );
}

function CardContent() {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <View style={styles.heading}>
          <Overline>{t('walks.suggestion.overline')}</Overline>
          <AppText role="heading" variant="cardTitle">
            {t('walks.suggestion.question')}
          </AppText>
        </View>
        {!hasLargeText && <LoopDrawing />}
      </View>
      <View style={styles.durations}>
        {WALK_DURATIONS_MIN.map((durationMin) => (
          <Touchable
            key={durationMin}
            style={[styles.duration, hasLargeText && styles.halfRow]}
            onPress={() => router.push({ pathname: '/walks/new', params: { durationMin } })}
          >
            <AppText variant="label">{t('walks.suggestion.duration', { durationMin })}</AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

export function SuggestionCard() {
  return (
    <DarkScope>
      <CardContent />
    </DarkScope>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  heading: { flex: 1, gap: SPACING.xs },
  durations: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  duration: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.surfaceMuted,
  },
  halfRow: { flexBasis: '40%' },
}));
