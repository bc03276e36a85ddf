import { randomUUID } from 'node:crypto';

import type { EditablePlace } from '../../src/place-editing/schemas.js';
import type { PlaceFields } from '../../src/places/fields.js';
import { insertTopic } from './fixtures.js';
import type { Account, TestServer } from './testServer.js';

/** A value for every field. A new field must be added here, which makes the tests follow it. */
export const COMPLETE_PLACE_FIELDS = {
  category: 'memorials',
  kind: 'person',
  title: { de: 'Erika Beispiel', en: 'Erika Example' },
  summary: { de: 'Kurztext', en: 'Summary' },
  body: { de: 'Deutscher Text', en: 'English text' },
  easyLanguageBody: 'Ein Satz.\nNoch ein Satz.',
  inscription: 'Erste Zeile\nZweite Zeile',
  person: {
    birthName: 'Muster',
    birthDate: '1896-08-17',
    deathDate: '1942-10',
    fate: { de: 'Schicksal', en: 'Fate' },
  },
  address: 'Beispielstraße 1',
  lat: 50.111,
  lon: 8.681,
  periodStart: 1933,
  periodEnd: 1945,
  credit: 'Stadtarchiv',
  creditEn: 'City archive',
  sourceUrl: 'https://example.org/erika',
} satisfies Omit<PlaceFields, 'topicId'>;

export async function createCompletePlace(
  server: TestServer,
  editor: Account,
  overrides: object = {},
): Promise<EditablePlace> {
  const topicId = (await insertTopic(server.pool)).id;
  const input = { ...COMPLETE_PLACE_FIELDS, topicId, media: [], ...overrides };
  const response = await editor.api
    .put(`/admin/places/${randomUUID()}`)
    .send({ ...input, revision: 0, mutationId: randomUUID() });
  if (response.status !== 200) throw new Error(`Expected status 200, got ${response.text}`);
  return response.body;
}

/** Saves `place` with the required fields and `fields` only. */
export function putPlaceFields(editor: Account, place: EditablePlace, fields: object = {}) {
  const { topicId, category, lat, lon, periodStart, revision } = place;
  return editor.api.put(`/admin/places/${place.id}`).send({
    ...{ topicId, category, lat, lon, periodStart, revision },
    title: { de: place.title.de },
    media: place.media.map(({ id }) => ({ id })),
    mutationId: randomUUID(),
    ...fields,
  });
}
