import { Stack } from 'expo-router';

import { RunningTourRefresh } from '@/components/tourRun/RunningTourRefresh';
import { ToastHost } from '@/components/ui/ToastHost';
import { useTheme } from '@/context/ThemeContext';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';

import { WelcomeGate } from './WelcomeGate';

export function RootLayout() {
  const { colors } = useTheme();
  useAppLifecycle();
  return (
    <>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
        screenLayout={({ route, children }) => (
          <WelcomeGate routeName={route.name}>{children}</WelcomeGate>
        )}
      />
      <RunningTourRefresh />
      <ToastHost />
    </>
  );
}
