import { createMedia } from '@/test/fixtures';
import { createEditablePlace } from '@/test/placeEditingFixtures';

import { toMediaItem } from '../forms/formValues';
import { changeLanguage, mergePlaceValues } from './placeValues';
import { toPlaceVersion } from './placeVersions';

const createItem = (id: string) =>
  toMediaItem({ ...createMedia({ id }), caption: { de: id }, altText: {}, creditEn: null });
const BASE = { ...toPlaceVersion(createEditablePlace()).values, media: [createItem('tower')] };

test('changing the language moves the title, text and captions', () => {
  expect(changeLanguage(BASE, 'en')).toMatchObject({
    language: 'en',
    title: { de: '', en: BASE.title.de },
    body: { de: '', en: BASE.body.de },
    media: [{ caption: { de: '', en: 'tower' } }],
  });
});

describe('mergePlaceValues', () => {
  const mergeValues = (base: typeof BASE, local: typeof BASE, remote: typeof BASE) =>
    mergePlaceValues({ base, local, remote }).values;

  test('combines changes to different fields and languages', () => {
    const local = { ...BASE, title: { ...BASE.title, en: 'St Paul’s' }, credit: 'Archiv' };
    const remote = { ...BASE, title: { de: 'Die Paulskirche', en: '' }, address: 'Paulsplatz 11' };

    expect(mergeValues(BASE, local, remote)).toMatchObject({
      title: { de: 'Die Paulskirche', en: 'St Paul’s' },
      credit: 'Archiv',
      address: 'Paulsplatz 11',
    });
  });

  test('prefers the local change to a field that both changed', () => {
    expect(mergeValues(BASE, { ...BASE, credit: 'A' }, { ...BASE, credit: 'B' }).credit).toBe('A');
  });

  test('keeps a category together with its topic', () => {
    const remote = { ...BASE, topicId: 'other-topic', category: 'other-category' };

    expect(mergeValues(BASE, { ...BASE, category: 'clubs' }, remote)).toMatchObject({
      topicId: BASE.topicId,
      category: 'clubs',
    });
  });

  test('keeps the files that either side added, without one that was removed locally', () => {
    const local = { ...BASE, media: [createItem('local')] };
    const remote = { ...BASE, media: [...BASE.media, createItem('remote')] };

    expect(mergeValues(BASE, local, remote).media.map(({ key }) => key)).toEqual([
      'local',
      'remote',
    ]);
  });

  test("keeps a proposal's local text visible when the stored language has changed", () => {
    const local = { ...BASE, body: { de: 'Neu', en: '' } };

    expect(mergeValues(BASE, local, changeLanguage(BASE, 'en'))).toEqual(local);
  });
});
