import { describe, expect, it } from 'vitest';

import { LIMITS } from '../../src/limits.js';
import { placeImportReportSchema } from '../../src/place-import/schemas.js';
import { createXlsxBomb } from '../support/archiveFixtures.js';
import { HEADER, ROW, createCsv, useImportServer } from './support.js';

const { server, listPlaces } = useImportServer();

async function postImport(file: Buffer, fields: Record<string, string> = {}) {
  const { api } = await server.signIn('editor');
  return api.post('/admin/place-imports').field(fields).attach('file', file, 'places');
}

describe('POST /admin/place-imports', () => {
  it('is a dry run by default', async () => {
    const { body } = await postImport(createCsv(HEADER, ROW));
    expect(placeImportReportSchema.parse(body)).toMatchObject({
      dryRun: true,
      counts: { created: 1 },
    });
    expect(await listPlaces()).toEqual([]);
  });

  it("saves places with the form's topic, category and period", async () => {
    const fields = { dryRun: 'false', topic: 'history', category: 'sites', periodStart: '1848' };
    await postImport(createCsv('Titel;Koordinaten', 'Römer;50.11, 8.68'), fields);
    expect((await server.api.get('/places')).body).toMatchObject([
      { title: 'Römer', periodStart: 1848 },
    ]);
  });

  it('takes a column mapping and a language', async () => {
    const fields = { columns: '{"Objekt":"title_de"}', language: 'en' };
    const { body } = await postImport(createCsv(HEADER.replace('title_de', 'Objekt'), ROW), fields);
    expect(body).toMatchObject({ languages: ['en'], changes: [{ title: 'Römer' }] });
  });

  it('answers 400 for a mapping that is no JSON', async () => {
    const { body } = await postImport(createCsv(HEADER, ROW), { columns: 'Objekt=title_de' });
    expect(body.details.fields).toMatchObject([{ field: 'columns' }]);
  });

  it('records who imported', async () => {
    const { api, user } = await server.signIn('editor');
    await api
      .post('/admin/place-imports')
      .field('dryRun', 'false')
      .attach('file', createCsv(HEADER, ROW), 'places');
    const { rows } = await server.pool.query('SELECT action FROM changes WHERE actor_id = $1', [
      user.id,
    ]);
    expect(rows).toEqual([{ action: 'imported' }]);
  });

  it('truncates a long list of problems and keeps its count', async () => {
    const { body } = await postImport(createCsv(HEADER, ...Array<string>(2500).fill(ROW)));
    expect([body.problems.length, body.problemCount]).toEqual([2000, 2499]);
  });

  it('answers 400 without a file', async () => {
    const { api } = await server.signIn('editor');
    const { body } = await api.post('/admin/place-imports').field('dryRun', 'true').expect(400);
    expect(body.details.fields).toMatchObject([{ field: 'file' }]);
  });

  it('answers 413 and names the limit for a file over 20 MB', async () => {
    const { status, body } = await postImport(Buffer.alloc(LIMITS.importMaxBytes + 1, 'a'));
    expect([status, body.details.importRefusal]).toMatchObject([
      413,
      { code: 'file_too_large', max: 20 },
    ]);
  });

  it.each([
    ['only line breaks', '\r\n', 'too_many_rows'],
    ['one endless line', ',', 'content_too_large'],
    ['more columns than a spreadsheet has', `${'a,'.repeat(20_000)}\n`, 'content_too_large'],
  ])('answers 422 for a CSV file of %s', async (_name, pattern, expectedCode) => {
    const { status, body } = await postImport(Buffer.alloc(3 * 1024 * 1024, pattern));
    expect([status, body.details.importRefusal.code]).toEqual([422, expectedCode]);
  });

  it('answers 422 for an XLSX bomb', async () => {
    const { status, body } = await postImport(await createXlsxBomb(130));
    expect([status, body.details.importRefusal.code]).toEqual([422, 'content_too_large']);
  });

  it('answers 422 for an XLSX bomb that understates its size', async () => {
    const { status, body } = await postImport(await createXlsxBomb(260, 1000));
    expect([status, body.details.importRefusal.code]).toEqual([422, 'content_too_large']);
  });
});

it('GET /admin/place-export sends a private workbook that the import accepts', async () => {
  await postImport(createCsv(HEADER, ROW), { dryRun: 'false' });
  const { api } = await server.signIn('editor');
  const response = await api
    .get('/admin/place-export')
    .responseType('blob')
    .expect('Cache-Control', 'no-store')
    .expect('Content-Type', /spreadsheetml/);
  expect((await postImport(response.body)).body.counts).toMatchObject({ unchanged: 1 });
});
