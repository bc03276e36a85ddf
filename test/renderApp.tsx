import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { toast } from 'sonner-native';

import { AppProviders } from '@/context/AppProviders';

import { createTestServices, flushPromises, type TestServiceOptions } from './createTestServices';

/** Renders the real route tree at `path`. */
export async function renderApp(path: string, options: TestServiceOptions = {}) {
  // Toasts are module state, so an earlier test's would show again and satisfy an assertion.
  toast.dismiss();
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

/** On a phone, such a scroll view takes the next tap to close the keyboard, also inside a sheet. */
function assertTapsPersist(input: ReturnType<typeof screen.getByLabelText>, label: string): void {
  for (let ancestor = input.parent; ancestor; ancestor = ancestor.parent) {
    if (String(ancestor.type) === 'RCTScrollView' && !ancestor.props.keyboardShouldPersistTaps) {
      throw new Error(`A scroll view around the input "${label}" lacks keyboardShouldPersistTaps`);
    }
  }
}

export async function typeText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  assertTapsPersist(input, label);
  fireEvent.changeText(input, text);
  await act(flushPromises);
}
