import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';

/** While `isEnabled` and the screen is focused, Android's back button calls `onPress` instead. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const { system } = useServices().adapters;
  const isActive = useIsFocused() && isEnabled;
  const handlePress = useEffectEvent(onPress);
  useEffect(
    () => (isActive ? system.interceptBackButton(() => handlePress()) : undefined),
    [isActive, system],
  );
}
