import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Caption } from '@/components/ui/Caption';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/config/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatMediaCaption } from '@/utils/formatMediaCaption';
import { joinLabels } from '@/utils/joinLabels';

import type { GalleryProps } from './GalleryPager';

/** The current picture's caption, year and credit, with buttons as the alternative to swiping. */
export function GalleryCaption({ images, index, onIndexChange }: GalleryProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const hasSeveralImages = images.length > 1;
  const captions = images.map((image, imageIndex) => {
    const position = hasSeveralImages ? `${imageIndex + 1} / ${images.length}` : null;
    return joinLabels(position, formatMediaCaption(image));
  });
  const caption = captions[index];
  if (caption === undefined) return null;

  function showImage(imageIndex: number): void {
    onIndexChange(imageIndex);
    AccessibilityInfo.announceForAccessibility(captions[imageIndex] ?? '');
  }

  return (
    <View style={hasLargeText ? styles.column : styles.row}>
      <View style={!hasLargeText && styles.caption}>
        <Caption key={index} text={caption} />
      </View>
      {hasSeveralImages && (
        <View style={styles.buttons}>
          <IconButton
            isRepeatable
            icon="chevron-back"
            label={t('places.previousPicture')}
            disabled={index === 0}
            onPress={() => showImage(index - 1)}
          />
          <IconButton
            isRepeatable
            icon="chevron-forward"
            label={t('places.nextPicture')}
            disabled={index === images.length - 1}
            onPress={() => showImage(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  column: { flexDirection: 'column-reverse' },
  caption: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    marginTop: -SPACING.sm,
    marginRight: -SPACING.md,
  },
});
