import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/config/theme';
import { DarkScope } from '@/context/ThemeContext';
import { useIsSignalWeak } from '@/hooks/location/useIsSignalWeak';
import { useGuidance, useNavigationValue } from '@/hooks/navigation/useNavigationSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import { usePreference } from '@/hooks/usePreferences';
import type { MeasuredRoute } from '@/utils/navigation/measuredRoute';

import { MAX_CARD_FONT_SCALE } from './cardFontScale';
import { ManeuverIcon } from './ManeuverIcon';

function Footnote({ icon, text }: { icon?: ReactNode; text: string }) {
  return (
    <>
      <Divider />
      <View style={styles.row}>
        {icon}
        <AppText
          variant="secondary"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}
          style={styles.text}
        >
          {text}
        </AppText>
      </View>
    </>
  );
}

export function ManeuverCard({ route, onPress }: { route: MeasuredRoute; onPress(): void }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { step, followingStep, maneuverDistanceM } = useGuidance(route);
  const isRerouting = useNavigationValue(({ requestOrigin, error }) => !!requestOrigin && !error);
  const isSignalWeak = useIsSignalWeak();
  useAnnouncement(isSignalWeak ? t('navigation.weakSignal') : null);
  useAnnouncement(usePreference('isGuidanceMuted') ? step?.instruction : null);
  if (!step) return null;

  function renderFootnote() {
    if (isSignalWeak) {
      const icon = <Icon name="warning-outline" size={18} color="accentText" />;
      return <Footnote icon={icon} text={t('navigation.weakSignal')} />;
    }
    if (isRerouting) return <Footnote text={t('navigation.rerouting')} />;
    if (!followingStep) return null;
    const { maneuver, instruction } = followingStep;
    const icon = <ManeuverIcon maneuver={maneuver} size={18} color="textSecondary" />;
    return <Footnote icon={icon} text={t('navigation.followingStep', { instruction })} />;
  }

  return (
    <DarkScope>
      <Card isFloating accessibilityHint={t('navigation.allSteps')} onPress={onPress}>
        <View style={styles.row}>
          <ManeuverIcon maneuver={step.maneuver} size={44} color="accentText" />
          <View style={styles.text}>
            <AppText variant="screenTitle" maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}>
              {formatDistance(maneuverDistanceM)}
            </AppText>
            <AppText maxFontSizeMultiplier={MAX_CARD_FONT_SCALE} style={styles.instruction}>
              {step.instruction}
            </AppText>
          </View>
        </View>
        {renderFootnote()}
      </Card>
    </DarkScope>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1 },
  instruction: { fontSize: 17, lineHeight: 23 },
});
