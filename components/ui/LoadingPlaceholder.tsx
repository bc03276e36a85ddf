import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';

export type PlaceholderShape = 'rows' | 'cards' | 'heroes' | 'article' | 'fields';

const DEFAULT_ITEM_COUNTS: Record<PlaceholderShape, number> = {
  rows: 6,
  cards: 3,
  heroes: 2,
  article: 1,
  fields: 5,
};

interface LoadingPlaceholderProps {
  shape?: PlaceholderShape;
  itemCount?: number;
}

export function LoadingPlaceholder({
  shape = 'rows',
  itemCount = DEFAULT_ITEM_COUNTS[shape],
}: LoadingPlaceholderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: itemCount }, (_, index) => (
        <PlaceholderItem key={index} shape={shape} />
      ))}
    </View>
  );
}

function PlaceholderItem({ shape }: { shape: PlaceholderShape }) {
  const styles = useStyles();
  switch (shape) {
    case 'heroes':
      return <PlaceholderHero height={380} widthPercents={[55, 75, 90]} />;
    case 'article':
      return (
        <>
          <PlaceholderHero height={280} widthPercents={[35, 70]} />
          <PlaceholderLines widthPercents={[100, 92, 96, 45]} />
          <PlaceholderLines widthPercents={[100, 96, 100, 92, 60]} />
        </>
      );
    case 'fields':
      return (
        <View style={styles.lines}>
          <PlaceholderLines widthPercents={[28]} />
          <View style={styles.input} />
        </View>
      );
    default:
      return (
        <View style={styles.row}>
          <View style={shape === 'rows' ? styles.thumbnail : styles.cover} />
          <View style={styles.rowLines}>
            <PlaceholderLines widthPercents={[45, 85, 35]} />
          </View>
        </View>
      );
  }
}

interface PlaceholderLinesProps {
  widthPercents: number[];
  isOnHero?: boolean;
}

function PlaceholderHero({ height, widthPercents }: PlaceholderLinesProps & { height: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.hero, { height }]}>
      <PlaceholderLines isOnHero widthPercents={widthPercents} />
    </View>
  );
}

function PlaceholderLines({ widthPercents, isOnHero }: PlaceholderLinesProps) {
  const styles = useStyles();
  return (
    <View style={styles.lines}>
      {widthPercents.map((widthPercent, index) => (
        <View
          key={index}
          style={[styles.line, isOnHero && styles.heroLine, { width: `${widthPercent}%` }]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(
  ({ colors: { surfaceMuted: backgroundColor, background } }) => ({
    list: { gap: SPACING.xxl, overflow: 'hidden' },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    rowLines: { flex: 1 },
    lines: { gap: 10 },
    line: { height: 12, borderRadius: RADIUS.pill, backgroundColor },
    thumbnail: { width: 64, height: 64, borderRadius: RADIUS.input, backgroundColor },
    cover: { width: 120, height: 120, borderRadius: RADIUS.card, backgroundColor },
    input: { height: 50, borderRadius: RADIUS.input, backgroundColor },
    hero: {
      justifyContent: 'flex-end',
      padding: SPACING.xxl,
      borderRadius: RADIUS.sheet,
      backgroundColor,
    },
    heroLine: { height: 16, backgroundColor: background, opacity: 0.6 },
  }),
);
