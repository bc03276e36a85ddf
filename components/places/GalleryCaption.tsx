import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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
  const image = images[index];
  if (!image) return null;
  const hasSeveralImages = images.length > 1;
  const position = hasSeveralImages ? `${index + 1} / ${images.length}` : null;
  return (
    <View style={hasLargeText ? styles.column : styles.row}>
      <View aria-live="polite" style={!hasLargeText && styles.caption}>
        <Caption text={joinLabels(position, formatMediaCaption(image))} />
      </View>
      {hasSeveralImages && (
        <View style={styles.buttons}>
          <IconButton
            icon="chevron-back"
            label={t('places.previousPicture')}
            disabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <IconButton
            icon="chevron-forward"
            label={t('places.nextPicture')}
            disabled={index === images.length - 1}
            onPress={() => onIndexChange(index + 1)}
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
