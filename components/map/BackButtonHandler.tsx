import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';

/**
 * While the screen is focused, Android's back button calls `onPress` instead. As a hook, it would
 * render the whole screen on every change of focus.
 */
export function BackButtonHandler({ onPress }: { onPress(): void }) {
  const { system } = useServices().adapters;
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);
  useEffect(
    () => (isFocused ? system.interceptBackButton(() => handlePress()) : undefined),
    [isFocused, system],
  );
  return null;
}
