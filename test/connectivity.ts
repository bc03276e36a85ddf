import type MockAdapter from 'axios-mock-adapter';
import { act, screen } from 'expo-router/testing-library';

import { flushPromises } from './createTestServices';
import type { FakeAdapters } from './fakeAdapters';
import { renderApp } from './renderApp';

export function failEveryRequest(api: MockAdapter): void {
  api.resetHandlers();
  api.onAny().networkError();
}

/** Lets the responses arrive and the content cache write its files. */
export async function settleQueries(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(100));
  await act(flushPromises);
}

/** Ends the rendered app, and starts it at `path` on the same storage, without a connection. */
export async function restartOffline(path: string, adapters: FakeAdapters) {
  await settleQueries();
  screen.unmount();
  // NetInfo calls a new listener at once when it knows the state.
  const { subscribe } = adapters.connectivity;
  jest.spyOn(adapters.connectivity, 'subscribe').mockImplementationOnce((listener) => {
    listener(false);
    return subscribe(listener);
  });
  const app = await renderApp(path, { adapters, mockApi: failEveryRequest });
  await settleQueries();
  return app;
}
