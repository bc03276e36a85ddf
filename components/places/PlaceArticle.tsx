import { useRouter } from 'expo-router';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { IconLabel } from '@/components/ui/IconLabel';
import { Section } from '@/components/ui/Section';
import { SCREEN_PADDING, SPACING } from '@/config/theme';
import { RemembranceScope } from '@/context/ThemeContext';
import type { EasyLanguageChoice } from '@/hooks/useEasyLanguageChoice';
import type { Schemas } from '@/types/api';
import { findImagePair } from '@/utils/findImagePair';

import { AudioClip } from './AudioClip';
import { ComparisonCaption } from './ComparisonCaption';
import { ComparisonHero } from './ComparisonHero';
import { EasyLanguageSwitch } from './EasyLanguageSwitch';
import { GalleryCaption } from './GalleryCaption';
import { GalleryPager } from './GalleryPager';
import { GalleryViewer } from './GalleryViewer';
import { PlaceFacts } from './PlaceFacts';
import { PlaceHero } from './PlaceHero';
import { PlaceText } from './PlaceText';
import { SameAddressList } from './SameAddressList';
import { SourceLink } from './SourceLink';
import { VideoClip } from './VideoClip';

interface PlaceArticleProps extends PropsWithChildren {
  place: Schemas['PlaceContent'];
  easyLanguage: EasyLanguageChoice;
}

/** A place as visitors read it, for a scroll view. `children` follow it. */
export function PlaceArticle({ place, easyLanguage, children }: PlaceArticleProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const [imageIndex, setImageIndex] = useState(0);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const images = place.media.filter(({ kind }) => kind === 'image');
  const videos = place.media.filter(({ kind }) => kind === 'video');
  const recordings = place.media.filter(({ kind }) => kind === 'audio');
  // A refresh can remove the picture that is being shown.
  const index = imageIndex < images.length ? imageIndex : 0;
  const gallery = { images, index, onIndexChange: setImageIndex };
  const pair = findImagePair(place);
  const openViewer = () => setIsViewerOpen(true);

  return (
    <RemembranceScope isActive={place.isSensitive}>
      {pair ? (
        <ComparisonHero place={place} pair={pair} />
      ) : (
        <PlaceHero place={place}>
          {images.length > 0 && <GalleryPager {...gallery} onPress={openViewer} />}
        </PlaceHero>
      )}
      <View style={styles.page}>
        <View style={styles.details}>
          {pair ? (
            <ComparisonCaption pair={pair} imageCount={images.length} onOpenViewer={openViewer} />
          ) : (
            <GalleryCaption {...gallery} />
          )}
          <PlaceFacts place={place} />
          {!(place.person && place.inscription) && <Divider />}
        </View>
        <EasyLanguageSwitch easyText={place.easyLanguageBody} choice={easyLanguage}>
          <PlaceText place={place} />
        </EasyLanguageSwitch>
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
        {place.sourceUrl ? <SourceLink url={place.sourceUrl} /> : null}
        <SameAddressList
          people={place.sameAddressPlaces}
          onSelect={(placeId) => router.push(`/places/${placeId}`)}
        />
        {place.isSensitive && <IconLabel icon="leaf-outline" label={t('places.remembrance')} />}
        {place.credit ? (
          <Section title={t('places.source')}>
            <AppText variant="secondary">{place.credit}</AppText>
          </Section>
        ) : null}
        {children}
      </View>
      {isViewerOpen && <GalleryViewer {...gallery} onClose={() => setIsViewerOpen(false)} />}
    </RemembranceScope>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACING.xxl, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xxl },
  details: { gap: SPACING.md, marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
});
