import { AxiosError } from 'axios';
import { registerRootComponent } from 'expo';
import { router } from 'expo-router';

import { AppRoot } from '@/AppRoot';
import { createServices } from '@/services/createServices';
import { defineBackgroundTasks } from '@/services/defineBackgroundTasks';

import { createPreviewAdapters } from './adapters/createPreviewAdapters';
import { createSimulator } from './simulator/createSimulator';
import { emulateFontScale } from './simulator/emulateFontScale';

const DEFAULT_API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000';

export async function startApp(): Promise<void> {
  const simulator = createSimulator();
  emulateFontScale(simulator.getState().fontScale);
  const apiBaseUrl = simulator.getState().apiBaseUrl ?? DEFAULT_API_URL;
  const adapters = await createPreviewAdapters(simulator, apiBaseUrl);
  const services = createServices({ adapters, apiBaseUrl });
  defineBackgroundTasks(services);

  services.apiClient.interceptors.request.use((request) => {
    if (simulator.getState().isOnline) return request;
    throw new AxiosError('The simulator is offline', AxiosError.ERR_NETWORK, request);
  });

  window.router = router;
  window.simulator = simulator;
  window.frameElement?.dispatchEvent(new Event('simulatorready'));
  registerRootComponent(() => <AppRoot services={services} />);
}
