import { createSessionService } from '@/services/account/createSessionService';
import type { Role, User } from '@/types/account';

import { createTestServices, type TestServiceOptions } from './createTestServices';
import { createFakeAdapters } from './fakeAdapters';

export const TEST_TOKEN = 'test-token';

export function createUser(role: Role = 'educator', overrides: Partial<User> = {}): User {
  return {
    id: `${role}-id`,
    email: `${role}@example.org`,
    displayName: null,
    roles: role === 'educator' ? [role] : ['educator', role],
    isPublishingBarred: false,
    createdAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** Options for `renderApp` or `createTestServices`, for a device on which `user` has signed in. */
export async function createSignedInOptions(
  user: User,
  { adapters = createFakeAdapters(), mockApi, ...options }: TestServiceOptions = {},
): Promise<TestServiceOptions> {
  await createSessionService(adapters).start(TEST_TOKEN, user);
  return {
    ...options,
    adapters,
    mockApi(api) {
      api.onGet('/me').reply(200, user);
      mockApi?.(api);
    },
  };
}

export async function createSignedInServices(user: User, options?: TestServiceOptions) {
  return createTestServices(await createSignedInOptions(user, options));
}
