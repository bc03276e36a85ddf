import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';

/** When the app becomes visible, rereads the phone's settings and sends unsaved tour edits. */
export function useAppLifecycle(): void {
  const { location, syncLanguage, tourAuthoring } = useServices();

  useEffect(() => {
    void location.refreshAvailability();
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState !== 'active') return;
      syncLanguage();
      tourAuthoring.startUpload();
      void location.refreshAvailability().then(location.syncTracking);
    });
    return () => subscription.remove();
  }, [location, syncLanguage, tourAuthoring]);
}
