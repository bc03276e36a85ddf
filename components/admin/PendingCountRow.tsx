import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { RADIUS, SPACING } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';

interface PendingCountRowProps extends Pick<
  ListRowProps,
  'icon' | 'title' | 'subtitle' | 'onPress'
> {
  count: number | undefined;
}

/** A row whose count stands out while it is above zero. */
export function PendingCountRow({ count, ...rowProps }: PendingCountRowProps) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  if (!count) return <ListRow {...rowProps} />;
  const trailing = (
    <>
      <View style={styles.badge}>
        <AppText variant="secondaryStrong" color="onAccent" isCentered>
          {formatNumber(count)}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </>
  );
  return <ListRow {...rowProps} trailing={trailing} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 24,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentFill,
  },
}));
