import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Overline } from '@/components/ui/Overline';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useHasLargeText } from '@/hooks/useHasLargeText';

interface HistoricalMapOptionProps {
  overline: string;
  title: string;
  credit?: string;
  thumbnailUrl?: string;
  isSelected: boolean;
  onPress(): void;
}

export function HistoricalMapOption({
  overline,
  title,
  credit,
  thumbnailUrl,
  isSelected,
  onPress,
}: HistoricalMapOptionProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      {!hasLargeText && (
        <View style={styles.thumbnail}>
          <Icon name="map-outline" size={26} color="textSecondary" />
          {thumbnailUrl ? (
            <RemoteImage url={thumbnailUrl} fallback={null} style={StyleSheet.absoluteFill} />
          ) : null}
        </View>
      )}
      <View style={styles.texts}>
        <Overline>{overline}</Overline>
        <AppText variant="rowTitle">{title}</AppText>
        {credit ? <AppText variant="secondary">{credit}</AppText> : null}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'accentText' : 'inputBorder'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentText },
  thumbnail: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceMuted,
  },
  texts: { flex: 1, gap: 2 },
}));
