import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Overline } from '@/components/ui/Overline';
import { SPACING } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useTopic } from '@/hooks/content/useTopics';
import { useFormatters } from '@/hooks/useFormatters';
import type { DraftStop, TourContent } from '@/types/tourAuthoring';
import { applyOpacity } from '@/utils/color';
import { joinLabels } from '@/utils/joinLabels';

const isDifferentText = (text: string, otherText = '') => text.trim() !== otherText.trim();

function ComparedPart({ isDifferent, children }: PropsWithChildren<{ isDifferent: boolean }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.part, isDifferent && styles.differentPart]}>
      <View style={styles.texts}>{children}</View>
      {isDifferent && (
        <View accessible role="img" aria-label={t('tourAuthoring.conflict.differs')}>
          <Icon name="pencil" size={16} color="accentText" />
        </View>
      )}
    </View>
  );
}

function ComparedStop({
  stop,
  number,
  otherStop,
}: {
  stop: DraftStop;
  number: number;
  otherStop?: DraftStop;
}) {
  const { t } = useTranslation();
  const { formatClock } = useFormatters();
  const hasOtherTranscript = isDifferentText(stop.transcript, otherStop?.transcript);
  const isDifferent =
    stop.placeId !== otherStop?.placeId ||
    stop.audio?.id !== otherStop.audio?.id ||
    isDifferentText(stop.note, otherStop.note) ||
    isDifferentText(stop.question, otherStop.question) ||
    hasOtherTranscript;
  const details = [
    stop.note,
    stop.question,
    stop.audio && t('tours.audioLength', { length: formatClock(stop.audio.durationSec ?? 0) }),
    hasOtherTranscript && stop.transcript,
  ].filter(Boolean);

  return (
    <ComparedPart isDifferent={isDifferent}>
      <AppText variant="label">{`${number}. ${stop.title ?? t('tourAuthoring.stops.unknownPlace')}`}</AppText>
      {details.length > 0 && <AppText variant="secondary">{details.join('\n')}</AppText>}
    </ComparedPart>
  );
}

interface VersionCardProps {
  heading: string;
  content: TourContent;
  /** The parts that differ from it are marked. */
  otherContent: TourContent;
  keepLabel: string;
  onKeep(): void;
}

export function VersionCard({
  heading,
  content,
  otherContent,
  keepLabel,
  onKeep,
}: VersionCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const topic = useTopic(content.topicId);

  return (
    <Card>
      <Overline role="heading">{heading}</Overline>
      <View style={styles.parts}>
        <ComparedPart isDifferent={isDifferentText(content.title, otherContent.title)}>
          <AppText variant="cardTitle">
            {content.title.trim() || t('tourAuthoring.list.untitled')}
          </AppText>
        </ComparedPart>
        {content.description ? (
          <ComparedPart
            isDifferent={isDifferentText(content.description, otherContent.description)}
          >
            <AppText>{content.description}</AppText>
          </ComparedPart>
        ) : null}
        <ComparedPart
          isDifferent={
            content.language !== otherContent.language || content.topicId !== otherContent.topicId
          }
        >
          <AppText variant="secondary">
            {joinLabels(t(`common.languageNames.${content.language}`), topic?.title)}
          </AppText>
        </ComparedPart>
        {content.stops.map((stop, index) => (
          <ComparedStop
            key={stop.id}
            stop={stop}
            number={index + 1}
            otherStop={otherContent.stops[index]}
          />
        ))}
      </View>
      <Button variant="secondary" label={keepLabel} onPress={onKeep} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  parts: { gap: SPACING.xs, marginHorizontal: -SPACING.sm },
  part: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.sm,
  },
  differentPart: { backgroundColor: applyOpacity(colors.accentFill, 0.14) },
  texts: { flex: 1 },
}));
