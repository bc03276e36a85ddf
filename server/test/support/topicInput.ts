import { randomUUID } from 'node:crypto';

/** A valid body for PUT /admin/topics/{id}, which creates a published topic. */
export function createTopicInput(overrides: object = {}) {
  const suffix = randomUUID().slice(0, 8);
  return {
    title: { de: `Messestadt ${suffix}`, en: `Trade fairs ${suffix}` },
    color: '#2F6B4F',
    icon: 'boat',
    status: 'published',
    categories: [{ name: { de: 'Höfe & Plätze' }, isSensitive: false }],
    revision: 0,
    mutationId: randomUUID(),
    ...overrides,
  };
}
