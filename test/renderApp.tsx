import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders } from '@/context/AppProviders';

import { createTestServices, flushPromises, type TestServiceOptions } from './createTestServices';

/** Renders the real route tree at `path`. */
export async function renderApp(path: string, options: TestServiceOptions = {}) {
  const environment = await createTestServices(options);
  const view = renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <AppProviders services={environment.services}>{children}</AppProviders>
    ),
  });
  await act(flushPromises);
  return { ...environment, getPathname: () => view.getPathname() };
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(flushPromises);
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await act(flushPromises);
}
