import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import { ProseText } from '@/components/ui/ProseText';
import { Section } from '@/components/ui/Section';
import { SCREEN_PADDING, SPACING } from '@/config/theme';
import { RemembranceScope } from '@/context/ThemeContext';
import type { Schemas } from '@/types/api';
import { getPlaceText } from '@/utils/getPlaceText';

import { AudioClip } from './AudioClip';
import { GalleryCaption } from './GalleryCaption';
import { GalleryPager } from './GalleryPager';
import { GalleryViewer } from './GalleryViewer';
import { PlaceFacts } from './PlaceFacts';
import { PlaceHero } from './PlaceHero';
import { PlaceSource } from './PlaceSource';
import { VideoClip } from './VideoClip';

/** A place as visitors read it, for a scroll view. `children` are placed before the source. */
export function PlaceArticle({
  place,
  children,
}: PropsWithChildren<{ place: Schemas['PlaceContent'] }>) {
  const { t } = useTranslation();
  const [imageIndex, setImageIndex] = useState(0);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const images = place.media.filter(({ kind }) => kind === 'image');
  const videos = place.media.filter(({ kind }) => kind === 'video');
  const recordings = place.media.filter(({ kind }) => kind === 'audio');
  const text = getPlaceText(place);
  // A refresh can remove the picture that is being shown.
  const index = imageIndex < images.length ? imageIndex : 0;
  const gallery = { images, index, onIndexChange: setImageIndex };

  return (
    <RemembranceScope isActive={place.isSensitive}>
      <PlaceHero place={place}>
        {images.length > 0 && <GalleryPager {...gallery} onPress={() => setIsViewerOpen(true)} />}
      </PlaceHero>
      <View style={styles.page}>
        <View style={styles.details}>
          <GalleryCaption {...gallery} />
          <PlaceFacts place={place} />
          <Divider />
        </View>
        {text ? <ProseText text={text} language={place.contentLanguage} /> : null}
        {place.isSensitive && <Notice icon="leaf-outline" message={t('places.remembrance')} />}
        {videos.length > 0 && (
          <Section title={t('places.videos', { count: videos.length })}>
            {videos.map((video) => (
              <VideoClip key={video.id} video={video} posterUrl={images[0]?.url} />
            ))}
          </Section>
        )}
        {recordings.length > 0 && (
          <Section title={t('places.recordings', { count: recordings.length })}>
            {recordings.map((audio) => (
              <AudioClip key={audio.id} audio={audio} place={place} />
            ))}
          </Section>
        )}
        {children}
        <PlaceSource credit={place.credit} sourceUrl={place.sourceUrl} />
      </View>
      {isViewerOpen && <GalleryViewer {...gallery} onClose={() => setIsViewerOpen(false)} />}
    </RemembranceScope>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACING.xxl, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xxl },
  details: { gap: SPACING.md, marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
});
