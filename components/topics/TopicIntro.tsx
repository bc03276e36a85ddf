import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/ui/Caption';
import { FallbackLanguageLabel } from '@/components/ui/FallbackLanguageLabel';
import { Hero } from '@/components/ui/Hero';
import { ProseText } from '@/components/ui/ProseText';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { SCREEN_PADDING, SPACING } from '@/config/theme';
import { useTopicLabels } from '@/hooks/topics/useTopicLabels';
import type { Topic } from '@/types/api';
import { formatMediaCaption } from '@/utils/formatMediaCaption';
import { joinLabels } from '@/utils/joinLabels';

export function TopicIntro({ topic }: { topic: Topic }) {
  const { counts, period } = useTopicLabels(topic);
  return (
    <>
      <Hero overline={joinLabels(period, counts)} title={topic.title} tintColor={topic.color}>
        {topic.cover && (
          <RemoteImage
            url={topic.cover.url}
            label={topic.cover.altText ?? undefined}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Hero>
      <View style={styles.page}>
        {topic.cover && <Caption text={formatMediaCaption(topic.cover)} />}
        <FallbackLanguageLabel contentLanguage={topic.contentLanguage} />
        <ProseText text={topic.intro} language={topic.contentLanguage} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACING.md, marginTop: -SPACING.xs, paddingHorizontal: SCREEN_PADDING },
});
