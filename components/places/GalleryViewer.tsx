import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { AppModal } from '@/components/ui/AppModal';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { StackHeader } from '@/components/ui/StackHeader';
import { OVERLAY_COLORS, SCREEN_PADDING } from '@/config/theme';
import { DarkScope } from '@/context/ThemeContext';
import type { Media } from '@/types/api';

import { GalleryCaption } from './GalleryCaption';
import type { GalleryProps } from './GalleryPager';

const MAX_ZOOM_SCALE = 5;

const getAspectRatio = ({ width, height }: Media) => (width && height ? width / height : 1);

/** The gallery at full screen, with pinch and double-tap zoom. */
export function GalleryViewer({
  images,
  index,
  onIndexChange,
  onClose,
}: GalleryProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [initialIndex] = useState(index);
  const [stageSize, setStageSize] = useState<{ width: number; height: number } | null>(null);

  function showImage(imageIndex: number) {
    galleryRef.current?.setIndex(imageIndex);
    onIndexChange(imageIndex);
  }

  return (
    <AppModal aria-label={t('places.pictures')} onRequestClose={onClose}>
      <DarkScope>
        <StatusBar style="light" />
        <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <StackHeader backKind="close" onBack={onClose} />
          <View style={styles.stage} onLayout={(event) => setStageSize(event.nativeEvent.layout)}>
            {stageSize && (
              <Gallery
                ref={galleryRef}
                data={images}
                initialIndex={initialIndex}
                maxScale={MAX_ZOOM_SCALE}
                keyExtractor={(image) => image.id}
                onIndexChange={onIndexChange}
                renderItem={(image) => (
                  <RemoteImage
                    url={image.url}
                    label={image.altText ?? image.caption ?? undefined}
                    contentFit="contain"
                    allowDownscaling={false}
                    style={fitContainer(getAspectRatio(image), stageSize)}
                  />
                )}
              />
            )}
          </View>
          <ScrollView style={styles.caption} contentContainerStyle={styles.captionContent}>
            <GalleryCaption images={images} index={index} onIndexChange={showImage} />
          </ScrollView>
        </View>
      </DarkScope>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: OVERLAY_COLORS.scrim },
  stage: { flex: 1, overflow: 'hidden' },
  caption: { flexGrow: 0, minHeight: 120, maxHeight: '40%' },
  captionContent: { padding: SCREEN_PADDING },
});
