import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MiniPlayer } from '@/components/tourRun/MiniPlayer';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/config/theme';
import { useNavigationValue } from '@/hooks/navigation/useNavigationSession';
import type { Destination } from '@/types/navigation';
import type { MeasuredRoute } from '@/utils/navigation/measuredRoute';

import { ArrivalCard } from './ArrivalCard';
import { ManeuverCard } from './ManeuverCard';
import { NavigationMap } from './NavigationMap';
import { RemainingWalkCard } from './RemainingWalkCard';
import { StepList } from './StepList';

export function RouteGuidance({ place, route }: { place: Destination; route: MeasuredRoute }) {
  const { t } = useTranslation();
  const safeArea = useSafeAreaInsets();
  const hasArrived = useNavigationValue((navigation) => navigation.hasArrived);
  const [topInset, setTopInset] = useState(0);
  const [bottomInset, setBottomInset] = useState(0);
  const [isStepListVisible, setIsStepListVisible] = useState(false);

  return (
    <Screen isFullBleed>
      <View
        style={[styles.overlay, { top: 0, paddingTop: safeArea.top + SPACING.sm }]}
        onLayout={({ nativeEvent }) => setTopInset(nativeEvent.layout.height)}
      >
        {!hasArrived && <ManeuverCard route={route} onPress={() => setIsStepListVisible(true)} />}
      </View>
      <NavigationMap place={place} route={route} insets={{ top: topInset, bottom: bottomInset }} />
      <View
        style={[styles.overlay, { bottom: 0, paddingBottom: safeArea.bottom + SPACING.md }]}
        onLayout={({ nativeEvent }) => setBottomInset(nativeEvent.layout.height)}
      >
        <MiniPlayer />
        {hasArrived ? (
          <ArrivalCard place={place} />
        ) : (
          <RemainingWalkCard route={route} title={place.title} />
        )}
      </View>
      <Sheet
        isVisible={isStepListVisible && !hasArrived}
        title={t('navigation.allSteps')}
        onClose={() => setIsStepListVisible(false)}
      >
        <StepList route={route} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    zIndex: 1,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
