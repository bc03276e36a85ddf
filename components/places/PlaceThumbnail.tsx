import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { RADIUS } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';
import { useCategoryLookup } from '@/hooks/content/useTopics';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { PlaceListItem } from '@/types/api';
import { applyOpacity } from '@/utils/color';

interface PlaceThumbnailProps {
  place: Pick<PlaceListItem, 'topicId' | 'category' | 'thumbnailUrl'>;
  size?: number;
  isRound?: boolean;
}

/** Decorative, and left out beside large text. */
export function PlaceThumbnail({ place, size = 64, isRound }: PlaceThumbnailProps) {
  const { colors, scheme } = useTheme();
  const { topic, isSensitive, icon } = useCategoryLookup()(place);
  const hasLargeText = useHasLargeText();
  if (hasLargeText) return null;

  const topicColor = topic?.color ?? colors.textSecondary;
  const isDark = scheme === 'dark';
  const frameStyle = {
    width: size,
    height: size,
    borderRadius: isRound ? RADIUS.pill : RADIUS.input,
    backgroundColor: applyOpacity(topicColor, isDark ? 0.3 : 0.14),
  };
  const defaultIcon = isSensitive ? 'leaf' : (topic?.icon ?? 'location');
  const symbol = (
    <Icon
      name={`${icon ?? defaultIcon}-outline`}
      size={Math.round(size * 0.36)}
      tintColor={isDark ? colors.remembrance : topicColor}
    />
  );
  if (!place.thumbnailUrl) return <View style={[styles.frame, frameStyle]}>{symbol}</View>;
  return (
    <RemoteImage url={place.thumbnailUrl} fallback={symbol} style={[styles.frame, frameStyle]} />
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
