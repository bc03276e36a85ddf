import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '@/config/fonts';
import { AppProviders } from '@/context/AppProviders';
import type { Services } from '@/services/createServices';

const routeContext = require.context('./app');

void SplashScreen.preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isHydrated, setIsHydrated] = useState(false);
  const isReady = isHydrated && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void services.hydration.then(() => setIsHydrated(true));
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
