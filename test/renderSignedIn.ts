import type { User } from '@/types/account';

import type { TestServiceOptions } from './createTestServices';
import { renderApp } from './renderApp';
import { createSignedInOptions } from './signedIn';

export async function renderSignedIn(path: string, user: User, options?: TestServiceOptions) {
  return renderApp(path, await createSignedInOptions(user, options));
}
