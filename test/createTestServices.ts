import { setImmediate } from 'node:timers/promises';

import MockAdapter from 'axios-mock-adapter';

import { createServices } from '@/services/createServices';
import { defineBackgroundTasks } from '@/services/defineBackgroundTasks';
import type { Preferences } from '@/store/preferencesStore';

import { createFakeAdapters, type FakeAdapters } from './fakeAdapters';
import { mockPublicContent } from './mockPublicContent';

export const API_BASE_URL = 'https://api.example.org';

export interface TestServiceOptions {
  /** Pass the adapters of an earlier instance to simulate a restart with the same storage. */
  adapters?: FakeAdapters;
  preferences?: Partial<Preferences>;
  /** Runs after the default responses are registered; a handler for the same URL replaces them. */
  mockApi?(api: MockAdapter): void;
}

/** The real services on fake adapters and a mocked API, past the welcome screen. */
export async function createTestServices(options: TestServiceOptions = {}) {
  const adapters = options.adapters ?? createFakeAdapters();
  const services = createServices({ adapters, apiBaseUrl: API_BASE_URL });
  defineBackgroundTasks(services);

  // A finite gcTime leaves a timer that keeps Jest from exiting.
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });

  const api = new MockAdapter(services.apiClient);
  mockPublicContent(api);
  options.mockApi?.(api);

  await services.hydration;
  services.preferencesStore.setState({
    hasSeenWelcome: true,
    hasMapConsent: true,
    ...options.preferences,
  });
  await services.location.refreshAvailability();
  return { adapters, api, services };
}

/** Lets every pending promise callback run. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}
