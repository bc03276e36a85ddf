import type { ReactNode } from 'react';

import { WelcomeScreen } from '@/components/welcome/WelcomeScreen';
import { usePreference } from '@/hooks/usePreferences';

/**
 * Shows Welcome in place of a screen instead of redirecting, so that a link which launched the
 * app opens afterwards. The legal documents must be readable before any consent.
 */
export function WelcomeGate({ routeName, children }: { routeName: string; children: ReactNode }) {
  const hasSeenWelcome = usePreference('hasSeenWelcome');
  return hasSeenWelcome || routeName.startsWith('legal/') ? children : <WelcomeScreen />;
}
