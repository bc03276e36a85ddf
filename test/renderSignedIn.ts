import type { Role, User } from '@/types/account';

import type { TestServiceOptions } from './createTestServices';
import { renderApp } from './renderApp';
import { createSignedInOptions, createUser } from './signedIn';

export async function renderSignedIn(path: string, user: User, options?: TestServiceOptions) {
  return renderApp(path, await createSignedInOptions(user, options));
}

export function renderAsRole(role: Role, path: string, mockApi?: TestServiceOptions['mockApi']) {
  return renderSignedIn(path, createUser(role), { mockApi });
}
