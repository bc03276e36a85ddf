import { Stack } from 'expo-router';
import type { ComponentProps } from 'react';

import { useStackOptions } from '@/hooks/useStackOptions';

import { RoleGate } from './RoleGate';

/** Gates each screen instead of the stack, so that a link still opens its screen after sign-in. */
export function GatedStack(gateProps: Omit<ComponentProps<typeof RoleGate>, 'children'>) {
  const screenOptions = useStackOptions();
  return (
    <Stack
      screenOptions={screenOptions}
      screenLayout={({ children }) => <RoleGate {...gateProps}>{children}</RoleGate>}
    />
  );
}
