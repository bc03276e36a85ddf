import type { AdminTopic } from '@/types/admin';

export function createAdminTopic(
  id: string,
  title: string,
  overrides?: Partial<AdminTopic>,
): AdminTopic {
  return {
    id,
    key: id,
    title: { de: null, en: title },
    shortTitle: { de: null, en: null },
    intro: { de: null, en: null },
    easyLanguageIntro: null,
    color: '#B23A2E',
    icon: 'flag',
    periodStart: 1848,
    periodEnd: 1849,
    status: 'published',
    cover: null,
    categories: [
      {
        key: 'sites',
        name: { de: null, en: 'Sites' },
        isSensitive: false,
        icon: null,
        placeCount: 12,
      },
      {
        key: 'clubs',
        name: { de: null, en: 'Clubs' },
        isSensitive: false,
        icon: null,
        placeCount: 0,
      },
    ],
    placeCount: 12,
    revision: 3,
    lastMutationId: null,
    ...overrides,
  };
}
