import type MockAdapter from 'axios-mock-adapter';
import { act } from 'expo-router/testing-library';

import { flushPromises } from './createTestServices';

/** Keeps the request of `handler` pending. Returns a function that sends its response. */
export function deferReply(handler: ReturnType<MockAdapter['onAny']>) {
  let resolveReply: (response: [number, unknown]) => void;
  handler.reply(() => new Promise((resolve) => (resolveReply = resolve)));
  return (status: number, body: unknown = {}) =>
    act(async () => {
      resolveReply([status, body]);
      await flushPromises();
    });
}
