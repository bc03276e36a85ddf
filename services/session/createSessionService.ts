import type { Adapters } from '@/adapters/types';

export function createSessionService(adapters: Adapters) {
  return {
    // A locked keychain throws. Public requests then go out without a token.
    getToken: () => adapters.token.read().catch(() => null),
    handleUnauthorized: (_token: string) => void adapters.token.remove(),
  };
}
