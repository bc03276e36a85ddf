import { Stack } from 'expo-router';
import type { ComponentProps } from 'react';

import { useTheme } from '@/context/ThemeContext';

import { RoleGate } from './RoleGate';

/** Gates each screen instead of the stack, so that a link still opens its screen after sign-in. */
export function GatedStack(gateProps: Omit<ComponentProps<typeof RoleGate>, 'children'>) {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      screenLayout={({ children }) => <RoleGate {...gateProps}>{children}</RoleGate>}
    />
  );
}
