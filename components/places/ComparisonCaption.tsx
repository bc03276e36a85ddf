import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { SPACING } from '@/config/theme';
import type { ImagePair } from '@/utils/findImagePair';
import { formatMediaCaption } from '@/utils/formatMediaCaption';

interface ComparisonCaptionProps {
  pair: ImagePair;
  imageCount: number;
  onOpenViewer(): void;
}

export function ComparisonCaption({ pair, imageCount, onOpenViewer }: ComparisonCaptionProps) {
  const { t } = useTranslation();
  const captions = (['then', 'now'] as const).flatMap((side) => {
    const caption = formatMediaCaption(pair[`${side}Image`]);
    return caption ? `${t(`places.comparison.${side}`)}: ${caption}` : [];
  });
  return (
    <View style={styles.captions}>
      {captions.length > 0 && <Caption text={captions.join('\n')} />}
      <Button
        variant="text"
        icon="images-outline"
        label={t('places.allPictures', { number: imageCount })}
        onPress={onOpenViewer}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  captions: { gap: SPACING.xs },
  button: { alignSelf: 'flex-start', marginVertical: -SPACING.sm, paddingHorizontal: 0 },
});
