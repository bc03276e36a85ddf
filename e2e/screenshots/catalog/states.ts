import type { ResponseStub, ScreenState } from './types';

export const EMPTY_PAGE = { items: [], nextCursor: null, totalCount: 0 };

/** The states of any screen that loads `apiPath`. */
export function createQueryStates(apiPath: string): Record<string, ScreenState> {
  return {
    loading: { stubs: { [apiPath]: 'pending' } },
    error: { stubs: { [apiPath]: 500 } },
    offline: { isOffline: true },
    longest: { hasLongestContent: true },
  };
}

/** The states of a screen that lists the response of `apiPath`. */
export function createListStates(apiPath: string, emptyBody: ResponseStub = []) {
  return { ...createQueryStates(apiPath), empty: { stubs: { [apiPath]: emptyBody } } };
}

/** The states of a screen that shows the one record at `apiPath`. */
export function createRecordStates(apiPath: string) {
  return { ...createQueryStates(apiPath), 'not-found': { stubs: { [apiPath]: 404 } } };
}
