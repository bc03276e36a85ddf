import { randomUUID } from 'node:crypto';

import QRCode from 'qrcode';
import { expect, test } from 'vitest';

import { insertPlace, insertRow } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';
import { fetchPage, findPreviewTag, MARKUP, NOINDEX_TAG } from './support.js';

const server = useTestServer();

async function renderPlace(columns: Record<string, unknown>, query = ''): Promise<string> {
  const { id } = await insertPlace(server.pool, columns);
  return (await fetchPage(server, `/p/${id}${query}`).expect(200)).text;
}

test('shows the text and its credit, and may be indexed', async () => {
  const page = await renderPlace({ body_de: 'Erster Absatz\n\nZweiter', credit: 'Stadtarchiv' });

  expect(page).toContain('<p>Erster Absatz</p><p>Zweiter</p>');
  expect(page).toContain('Stadtarchiv');
  expect(page).not.toContain(NOINDEX_TAG);
});

test('shows a picture with its credit, and previews it under the public address', async () => {
  const { id } = await insertPlace(server.pool, { summary_de: 'Sitz des Rates' });
  const media = await insertRow(server.pool, 'media', {
    id: randomUUID(),
    kind: 'image',
    file_name: 'picture.jpg',
    thumbnail_file_name: 'thumbnail.jpg',
    byte_count: 1,
    width: 4,
    height: 3,
    credit: 'CC BY 4.0',
  });
  await insertRow(server.pool, 'place_media', { place_id: id, media_id: media.id, sort_index: 0 });

  const { text } = await fetchPage(server, `/p/${id}`);

  expect(text).toMatch(/<figcaption[^>]*>CC BY 4.0</);
  expect(['url', 'title', 'description', 'image'].map((tag) => findPreviewTag(text, tag))).toEqual([
    `https://stadtspur.example.org/p/${id}`,
    'Altes Rathaus',
    'Sitz des Rates',
    'https://stadtspur.example.org/media/picture.jpg',
  ]);
});

test.each([
  ['en', '1896-08-17', '1942', '17 August 1896 – 1942'],
  ['de', '1896-08', '1942-01-01', 'August 1896 – 1. Januar 1942'],
  ['en', '1896', null, 'born 1896'],
])(
  'in %s, names a person with their own dates %s and %s',
  async (language, birth, death, expected) => {
    const page = await renderPlace(
      { kind: 'person', title_de: 'Test Person', birth_date: birth, death_date: death },
      `?language=${language}`,
    );

    expect(findPreviewTag(page, 'title')).toBe(`Test Person · ${expected}`);
    expect(page).not.toMatch(/(Period|Zeitraum): 1848/);
  },
);

test("keeps the years of a neighbour's early life dates", async () => {
  const columns = { kind: 'person', address: 'Saalgasse 1' };
  await insertPlace(server.pool, { ...columns, birth_date: '0012', death_date: '0083' });

  expect(await renderPlace(columns)).toContain('>12 – 83<');
});

test('gives only the birth year of a person who may be alive', async () => {
  const page = await renderPlace({ kind: 'person', birth_date: '1999-03-27' });

  expect(page).toContain('born 1999');
  expect(page).not.toMatch(/March|03-27/);
});

test('labels the period of a site, whose title may be a name', async () => {
  const page = await renderPlace({ period_start: 1933, period_end: 1945 });

  expect(page).toContain('>Period: 1933–1945<');
});

test('a place of remembrance has its colour and its line, and no period', async () => {
  const page = await renderPlace({ category: 'memorials' });

  expect(page).toContain('<body class="remembrance">');
  expect(page).toContain('This is a place of remembrance.');
  expect(page).not.toMatch(/(Period|Zeitraum): 1848/);
});

test('keeps markup in every text as text', async () => {
  const names = ['title_de', 'summary_de', 'body_de', 'address', 'credit', 'inscription'];
  const columns = Object.fromEntries(
    [...names, 'fate_de', 'birth_name', 'easy_language_body'].map((name) => [name, name + MARKUP]),
  );

  expect(await renderPlace({ kind: 'person', ...columns })).not.toContain('<script>');
});

test.each(['pending', 'archived'])('reveals nothing of a place that is %s', async (status) => {
  const { id } = await insertPlace(server.pool, { status });

  const { text } = await fetchPage(server, `/p/${id}`).expect(404);

  expect(text).not.toContain('Altes Rathaus');
});

test('answers a truncated address with a page', async () => {
  expect((await fetchPage(server, '/p/1234').expect(404)).text).toContain('Place not found');
});

test("an editor's QR code holds the page's public address", async () => {
  const { api } = await server.signIn('editor');
  const { id } = await insertPlace(server.pool);

  const response = await api.get(`/admin/places/${id}/qr-code`).expect('Content-Type', /svg/);

  expect(String(response.body)).toBe(
    await QRCode.toString(`https://stadtspur.example.org/p/${id}`, {
      type: 'svg',
      errorCorrectionLevel: 'Q',
    }),
  );
});
