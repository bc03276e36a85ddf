import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type NativeScrollEvent } from 'react-native';

import { RemoteImage } from '@/components/ui/RemoteImage';
import { Touchable } from '@/components/ui/Touchable';
import type { Media } from '@/types/api';

export interface GalleryProps {
  images: Media[];
  index: number;
  onIndexChange: (index: number) => void;
}

export function GalleryPager({
  images,
  index,
  onIndexChange,
  onPress,
}: GalleryProps & { onPress: () => void }) {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrolledIndexRef = useRef(0);
  const [pageWidth, setPageWidth] = useState(0);

  // Follows the step buttons and the viewer. A swipe has already moved the scroll view.
  useEffect(() => {
    if (index === scrolledIndexRef.current) return;
    scrolledIndexRef.current = index;
    scrollViewRef.current?.scrollTo({ x: index * pageWidth, animated: false });
  }, [index, pageWidth]);

  function handleScroll({ contentOffset, layoutMeasurement }: NativeScrollEvent) {
    const pageIndex = Math.round(contentOffset.x / layoutMeasurement.width);
    if (pageIndex === scrolledIndexRef.current || !images[pageIndex]) return;
    scrolledIndexRef.current = pageIndex;
    onIndexChange(pageIndex);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onScroll={(event) => handleScroll(event.nativeEvent)}
      onLayout={(event) => setPageWidth(event.nativeEvent.layout.width)}
      style={StyleSheet.absoluteFill}
    >
      {images.map((image, imageIndex) => (
        <RemoteImage
          key={image.id}
          url={image.url}
          label={image.altText ?? undefined}
          style={{ width: pageWidth, height: '100%' }}
        >
          <Touchable
            aria-label={t('places.enlargePicture', { number: imageIndex + 1 })}
            onPress={onPress}
            style={StyleSheet.absoluteFill}
          />
        </RemoteImage>
      ))}
    </ScrollView>
  );
}
