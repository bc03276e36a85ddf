import { randomUUID } from 'node:crypto';

/** A valid body for PUT /admin/topics/{id}, which creates a published topic. */
export function createTopicInput(overrides: object = {}) {
  return {
    title: { de: 'Messestadt', en: 'Trade fairs' },
    color: '#2F6B4F',
    icon: 'boat',
    status: 'published',
    categories: [{ name: { de: 'Höfe & Plätze' }, isSensitive: false }],
    revision: 0,
    mutationId: randomUUID(),
    ...overrides,
  };
}
