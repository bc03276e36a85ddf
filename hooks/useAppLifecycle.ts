import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';

/** Rereads what the user can change in the phone's settings, each time the app becomes visible. */
export function useAppLifecycle(): void {
  const { location, syncLanguage } = useServices();

  useEffect(() => {
    void location.refreshAvailability();
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState !== 'active') return;
      syncLanguage();
      void location.refreshAvailability().then(location.syncTracking);
    });
    return () => subscription.remove();
  }, [location, syncLanguage]);
}
