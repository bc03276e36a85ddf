import { Stack } from 'expo-router';

import { ToastHost } from '@/components/ui/ToastHost';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';

export function RootLayout() {
  useAppLifecycle();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <ToastHost />
    </>
  );
}
