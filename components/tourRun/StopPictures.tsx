import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GalleryPager } from '@/components/places/GalleryPager';
import { GalleryViewer } from '@/components/places/GalleryViewer';
import { ImageComparison } from '@/components/places/ImageComparison';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { TextScrim, TopScrim } from '@/components/ui/TextScrim';
import { OVERLAY_COLORS, RADIUS, SCREEN_PADDING, SPACING } from '@/config/theme';
import { DarkScope } from '@/context/ThemeContext';
import type { Media } from '@/types/api';
import type { ImagePair } from '@/utils/findImagePair';
import { formatMediaCaption } from '@/utils/formatMediaCaption';
import { joinLabels } from '@/utils/joinLabels';

/** Covers the map. A tap opens the viewer, which has the whole caption and credit. */
export function StopPictures({ images, pair }: { images: Media[]; pair: ImagePair | null }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [index, setIndex] = useState(0);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const image = images[index];
  const position = images.length > 1 ? `${index + 1} / ${images.length}` : null;
  const caption = joinLabels(position, image && formatMediaCaption(image));
  const galleryProps = { images, index, onIndexChange: setIndex };
  return (
    <View style={[StyleSheet.absoluteFill, styles.pictures]}>
      {isFocused && <StatusBar style="light" />}
      <DarkScope>
        {pair ? (
          <ImageComparison {...pair} bottomInset={RADIUS.sheet} style={StyleSheet.absoluteFill} />
        ) : (
          <GalleryPager {...galleryProps} onPress={() => setIsViewerOpen(true)} />
        )}
        <TopScrim />
        {pair && (
          <View style={styles.viewerButton}>
            <IconButton
              variant="onPicture"
              icon="expand-outline"
              label={t('places.allPictures', { number: images.length })}
              onPress={() => setIsViewerOpen(true)}
            />
          </View>
        )}
        {caption && !pair ? (
          <View style={styles.caption}>
            <TextScrim />
            <AppText variant="secondary" color="text" numberOfLines={2} maxFontSizeMultiplier={1.3}>
              {caption}
            </AppText>
          </View>
        ) : null}
      </DarkScope>
      {isViewerOpen && <GalleryViewer {...galleryProps} onClose={() => setIsViewerOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pictures: { justifyContent: 'flex-end', backgroundColor: OVERLAY_COLORS.scrim },
  viewerButton: { alignSelf: 'center', marginBottom: RADIUS.sheet + SPACING.md },
  caption: {
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: RADIUS.sheet + SPACING.md,
    pointerEvents: 'none',
  },
});
