import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { StopNumber } from '@/components/tours/StopNumber';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconLabel } from '@/components/ui/IconLabel';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useAudioUploadState } from '@/hooks/tourAuthoring/useAudioUpload';
import { useFormatters } from '@/hooks/useFormatters';
import type { DraftStop, TourScope } from '@/types/tourAuthoring';

interface DraftStopCardProps {
  stop: DraftStop;
  number: number;
  scope: TourScope;
  isValid: boolean;
  isHidden?: boolean;
  isStraightLeg?: boolean;
  onPress(): void;
  onMove(offset: number): void;
}

export function DraftStopCard({
  stop,
  number,
  scope,
  isValid,
  isHidden,
  isStraightLeg,
  onPress,
  onMove,
}: DraftStopCardProps) {
  const { t } = useTranslation();
  const { formatClock } = useFormatters();
  const styles = useStyles();
  const upload = useAudioUploadState(stop.id);
  const prompt =
    scope === 'curated' ? t('tourAuthoring.stops.addAudio') : t('tourAuthoring.stops.addNote');
  const question = stop.question.trim();
  const subtitle = stop.note.trim() || (stop.audio || question ? null : prompt);

  return (
    <View style={[styles.card, (isHidden || !isValid) && styles.flagged]}>
      <Touchable
        style={styles.content}
        accessibilityActions={[
          { name: 'moveUp', label: t('tourAuthoring.stop.moveUp') },
          { name: 'moveDown', label: t('tourAuthoring.stop.moveDown') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        onPress={onPress}
      >
        <StopNumber number={number} />
        <View style={styles.texts}>
          <AppText variant="rowTitle" numberOfLines={3}>
            {stop.title ?? t('tourAuthoring.stops.unknownPlace')}
          </AppText>
          {subtitle && (
            <AppText variant="secondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
          {question ? (
            <AppText variant="secondaryStrong" numberOfLines={2}>
              {question}
            </AppText>
          ) : null}
          {stop.audio && (
            <IconLabel
              icon="headset-outline"
              label={t('tours.audioLength', { length: formatClock(stop.audio.durationSec ?? 0) })}
            />
          )}
          {upload.isUploading && (
            <IconLabel icon="cloud-upload-outline" label={t('tourAuthoring.audio.uploading')} />
          )}
          {upload.hasFailed && (
            <IconLabel
              icon="alert-circle-outline"
              color="danger"
              label={t('tourAuthoring.audio.failed')}
            />
          )}
          {isHidden && (
            <IconLabel
              icon="eye-off-outline"
              color="danger"
              label={t('tourAuthoring.stops.hidden')}
            />
          )}
          {isStraightLeg && !isHidden && (
            <IconLabel icon="warning-outline" label={t('tourAuthoring.stops.straightLeg')} />
          )}
          {!isValid && (
            <IconLabel
              icon="alert-circle-outline"
              color="danger"
              label={t('tourAuthoring.stops.textTooLong')}
            />
          )}
        </View>
      </Touchable>
      <Sortable.Handle>
        <View aria-hidden testID={`drag-handle-${number}`} style={styles.handle}>
          <Icon name="reorder-three" size={24} color="textSecondary" />
        </View>
      </Sortable.Handle>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  flagged: { borderColor: colors.danger },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
  handle: {
    width: 56,
    height: MIN_TOUCH_SIZE + SPACING.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
