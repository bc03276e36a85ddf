import { expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { importPlaces } from '../../src/place-import/importPlaces.js';
import { parseLifeDate } from '../../src/place-import/rows/parsePerson.js';
import { HEADER, ROW, summarizeProblems, useImportServer } from './support.js';

const { server, importCsv, listPlaces } = useImportServer();
const PERSON_HEADER = `${HEADER},kind,Geburtsdatum,Todesdatum`;

it.each([
  ['1896', '1896'],
  ['1896-08', '1896-08'],
  ['17.8.1896', '1896-08-17'],
  ['07. 08. 1896', '1896-08-07'],
  ['8.1896', '1896-08'],
  ['1. März 1896', '1896-03-01'],
  ['Okt. 1943', '1943-10'],
  ['29.2.1904', '1904-02-29'],
  ['29.2.1900', undefined],
  ['1896-13', undefined],
  ['0.8.1896', undefined],
  ['17.8.96', undefined],
  ['8/7/1896', undefined],
  ['um 1896', undefined],
  ['2999', undefined],
])('parses the date %s as %s', (text, expectedDate) => {
  expect(parseLifeDate(text)).toBe(expectedDate);
});

it('reads a date cell and a number cell of a workbook', async () => {
  const birthDate = { value: new Date('1924-08-06'), format: 'dd.mm.yyyy' };
  const rows = [PERSON_HEADER.split(','), [...ROW.split(','), 'Person', birthDate, 1942]];

  await importPlaces(server.context, await writeExcelFile(rows).toBuffer());

  expect(await listPlaces()).toMatchObject([{ birth_date: '1924-08-06', death_date: '1942' }]);
});

it.each([
  ['person,31.4.1900,', 'Geburtsdatum', 'date_invalid'],
  ['person,2.5.1900,1.5.1900', 'Todesdatum', 'death_before_birth'],
  ['firm,,', 'kind', 'kind_unknown'],
])('refuses %s by row and column', async (cells, column, code) => {
  const report = await importCsv([PERSON_HEADER, `${ROW},${cells}`]);

  expect(summarizeProblems(report)).toEqual([[2, column, code]]);
  expect(await listPlaces()).toEqual([]);
});

it('refuses a death before the stored birth', async () => {
  await importCsv([PERSON_HEADER, `${ROW},person,1900,`]);

  const report = await importCsv([`${HEADER},death_date`, `${ROW},1899`]);

  expect(summarizeProblems(report)).toEqual([[2, 'death_date', 'death_before_birth']]);
});

it('keeps a person when the file lacks those columns', async () => {
  await importCsv([PERSON_HEADER, `${ROW},person,1900,1942`]);

  expect((await importCsv([HEADER, ROW])).counts.unchanged).toBe(1);
});

it("reports a site's dates as ignored", async () => {
  const report = await importCsv([PERSON_HEADER, `${ROW},,1900,`]);

  expect(summarizeProblems(report)).toEqual([[2, 'Geburtsdatum', 'person_values_ignored']]);
  expect(await listPlaces()).toMatchObject([{ kind: 'site', birth_date: null }]);
});
