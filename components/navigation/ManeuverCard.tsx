import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SPACING } from '@/config/theme';
import { DarkScope } from '@/context/ThemeContext';
import { useGuidance, useNavigationValue } from '@/hooks/navigation/useNavigationSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import { usePreference } from '@/hooks/usePreferences';
import type { MeasuredRoute } from '@/utils/navigation/measuredRoute';

import { MAX_CARD_FONT_SCALE } from './cardFontScale';
import { ManeuverIcon } from './ManeuverIcon';

export function ManeuverCard({ route, onPress }: { route: MeasuredRoute; onPress(): void }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { step, followingStep, maneuverDistanceM } = useGuidance(route);
  const isRerouting = useNavigationValue(({ requestOrigin, error }) => !!requestOrigin && !error);
  useAnnouncement(usePreference('isGuidanceMuted') ? step?.instruction : null);
  if (!step) return null;

  const footnote = isRerouting
    ? t('navigation.rerouting')
    : followingStep && t('navigation.followingStep', { instruction: followingStep.instruction });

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
        {footnote ? (
          <>
            <Divider />
            <View style={styles.row}>
              {followingStep && !isRerouting && (
                <ManeuverIcon maneuver={followingStep.maneuver} size={18} color="textSecondary" />
              )}
              <AppText
                variant="secondary"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}
                style={styles.text}
              >
                {footnote}
              </AppText>
            </View>
          </>
        ) : null}
      </Card>
    </DarkScope>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1 },
  instruction: { fontSize: 17, lineHeight: 23 },
});
