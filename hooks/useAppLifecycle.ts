import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';

/** Sends unsaved tour edits, and rereads the phone's settings when the app becomes visible. */
export function useAppLifecycle(): void {
  const { location, syncLanguage, tourAuthoring } = useServices();

  useEffect(() => {
    // Also on mount: a reopened Android activity mounts the app again in the same process.
    const refreshLocation = () => location.refreshAvailability().then(location.restartTracking);
    void refreshLocation();
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      // Also on leaving, since the system suspends the timer of a pending autosave.
      tourAuthoring.startUpload();
      if (appState !== 'active') return;
      syncLanguage();
      void refreshLocation();
    });
    return () => subscription.remove();
  }, [location, syncLanguage, tourAuthoring]);
}
