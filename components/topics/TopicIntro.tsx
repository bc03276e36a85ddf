import { StyleSheet, View } from 'react-native';

import { EasyLanguageSwitch } from '@/components/places/EasyLanguageSwitch';
import { Caption } from '@/components/ui/Caption';
import { FallbackLanguageLabel } from '@/components/ui/FallbackLanguageLabel';
import { Hero } from '@/components/ui/Hero';
import { ProseText } from '@/components/ui/ProseText';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { SCREEN_PADDING, SPACING } from '@/config/theme';
import { useTopicLabels } from '@/hooks/topics/useTopicLabels';
import { useEasyLanguageChoice } from '@/hooks/useEasyLanguageChoice';
import type { Topic } from '@/types/api';
import { formatMediaCaption } from '@/utils/formatMediaCaption';
import { joinLabels } from '@/utils/joinLabels';

export function TopicIntro({ topic }: { topic: Topic }) {
  const { counts, period } = useTopicLabels(topic);
  const easyLanguage = useEasyLanguageChoice();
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
        <EasyLanguageSwitch easyText={topic.easyLanguageIntro} choice={easyLanguage}>
          <FallbackLanguageLabel contentLanguage={topic.contentLanguage} />
          <ProseText text={topic.intro} language={topic.contentLanguage} />
        </EasyLanguageSwitch>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACING.md, marginTop: -SPACING.xs, paddingHorizontal: SCREEN_PADDING },
});
