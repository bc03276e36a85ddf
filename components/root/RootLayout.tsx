import { Stack } from 'expo-router';

import { RunningTourRefresh } from '@/components/tourRun/RunningTourRefresh';
import { ToastHost } from '@/components/ui/ToastHost';
import { useTheme } from '@/context/ThemeContext';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';

import { TopicsProvider } from './TopicsProvider';
import { WelcomeGate } from './WelcomeGate';

export function RootLayout() {
  const { colors } = useTheme();
  useAppLifecycle();
  return (
    <TopicsProvider>
      <Stack
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: colors.background },
          // iOS 26 goes back on a swipe from anywhere, which competes with maps and sliders.
          fullScreenGestureEnabled: false,
        }}
        screenLayout={({ route, children }) => (
          <WelcomeGate routeName={route.name}>{children}</WelcomeGate>
        )}
      />
      <RunningTourRefresh />
      <ToastHost />
    </TopicsProvider>
  );
}
