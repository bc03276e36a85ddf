import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/config/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { Schemas } from '@/types/api';

/** Reading time, pictures, audio and video, on one line. */
export function PlaceFeatureSummary({ features }: { features: Schemas['PlaceFeatures'] }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { readingTimeMin, imageCount, hasAudio, hasVideo } = features;
  const readingTime =
    readingTimeMin !== null &&
    t('placeRow.readingTime', { duration: formatDuration(readingTimeMin) });
  const labels = [
    readingTime,
    imageCount > 0 && t('placeRow.pictureCount', { count: imageCount }),
    hasAudio && t('placeRow.audio'),
    hasVideo && t('placeRow.video'),
  ].filter(Boolean);
  if (labels.length === 0) return null;

  return (
    <View role="img" aria-label={labels.join(', ')} style={styles.row}>
      {readingTime && <AppText variant="secondary">{readingTime}</AppText>}
      {imageCount > 0 && (
        <AppText variant="secondary">
          <Icon name="images-outline" size={13} color="textSecondary" /> {imageCount}
        </AppText>
      )}
      {hasAudio && <Icon name="headset-outline" size={14} color="textSecondary" />}
      {hasVideo && <Icon name="videocam-outline" size={14} color="textSecondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
