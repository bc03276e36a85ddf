import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createAdminTopic } from '@/test/adminFixtures';
import { createErrorBody } from '@/test/mockPublicContent';
import { pressButton } from '@/test/renderApp';
import { renderSignedIn } from '@/test/renderSignedIn';
import { createUser } from '@/test/signedIn';
import type { ImportFileErrorDetails, ImportReport } from '@/types/admin';

const IMPORT_URL = '/admin/place-imports';
const REPORT: ImportReport = {
  dryRun: true,
  counts: { created: 1, updated: 0, unchanged: 0, skipped: 0, refused: 2500 },
  source: { format: 'csv', rowUnit: 'row', encoding: 'windows-1252', encodingSample: 'Bršcke' },
  languages: ['de'],
  isLanguageSelectable: true,
  fileColumns: [
    { id: '#1', header: 'Titel', field: 'title_de', samples: ['Dr.'] },
    { id: '#2', header: 'Notes', field: null, samples: ['Alte Brücke'] },
  ],
  duplicateCount: 0,
  duplicates: [],
  columns: [],
  ignoredColumns: ['Notes'],
  ignoredSheets: [],
  problemCount: 2500,
  problems: Array.from({ length: 2000 }, (_value, index) => ({
    row: index + 3,
    column: 'Titel',
    code: 'text_length',
    outcome: 'refused',
    value: 'Ab',
    message: '',
    min: 3,
    max: 120,
  })),
  geocodedCount: 0,
  changes: [{ row: 2, action: 'created', title: 'Alte Brücke', changedColumns: [], values: [] }],
  geocodedRows: [],
};

const CLEAN_REPORT: ImportReport = {
  ...REPORT,
  counts: { ...REPORT.counts, refused: 0 },
  problemCount: 0,
  problems: [],
};

async function renderWithFile(sizeBytes = 1000) {
  const environment = await renderSignedIn('/admin/import', createUser('editor'), {
    mockApi(api) {
      api.onGet('/admin/topics').reply(200, [createAdminTopic('revolution', 'Revolution')]);
      api.onPost(IMPORT_URL).reply(200, REPORT);
    },
  });
  environment.adapters.pickers.pickDocument.mockResolvedValue({
    uri: 'file:///sites.csv',
    name: 'sites.csv',
    mimeType: 'text/csv',
    sizeBytes,
  });
  await pressButton(/Choose a file/);
  await screen.findByText('sites.csv');
  return environment;
}

async function renderReport(report: ImportReport) {
  const { api } = await renderWithFile();
  api.onPost(IMPORT_URL).reply(200, report);
  await pressButton('Check file');
  await screen.findByText('Checking saves nothing');
  return { api, getLastFields: () => Object.fromEntries(api.history.post.at(-1)?.data) };
}

const chooseOption = async (name: string) =>
  fireEvent.press(await screen.findByRole('radio', { name }));

it('names the row, column and cause of a problem', async () => {
  await renderWithFile();

  await pressButton('Check file');

  expect(await screen.findByText('Row 3 · Titel')).toBeOnTheScreen();
  expect(screen.getAllByText('The text must have 3 to 120 characters.')[0]).toBeOnTheScreen();
});

it('renders only part of a long list of problems', async () => {
  await renderWithFile();

  await pressButton('Check file');

  expect(await screen.findByText('The first 2,000 of 2,500 are listed.')).toBeOnTheScreen();
  expect(screen.getAllByText('The text must have 3 to 120 characters.').length).toBeLessThan(100);
});

it('applies the options that the dry run checked', async () => {
  const { api } = await renderWithFile();
  fireEvent.changeText(screen.getByLabelText('From year'), '1848');
  fireEvent.press(screen.getByRole('switch', { name: /^Overwrite/ }));
  await pressButton('Check file');
  api.onPost(IMPORT_URL).reply(200, { ...REPORT, dryRun: false });

  await pressButton('Import 1 place');

  expect(await screen.findByText('Import finished')).toBeOnTheScreen();
  const fields = { file: 'file:///sites.csv', periodStart: '1848', overwrite: 'true' };
  expect(api.history.post.map(({ data }) => Object.fromEntries(data))).toEqual([
    { ...fields, dryRun: 'true' },
    { ...fields, dryRun: 'false' },
  ]);
});

it('says that an unanswered import may have been saved', async () => {
  const { api } = await renderReport(REPORT);
  api.onPost(IMPORT_URL).timeout();

  await pressButton('Import 1 place');

  expect(await screen.findByText(/the places may have been saved/)).toBeOnTheScreen();
});

it('keeps the file and options after going back from the report', async () => {
  await renderWithFile();
  fireEvent.changeText(screen.getByLabelText('From year'), '1848');
  await pressButton('Check file');
  await screen.findByText('Checking saves nothing');

  await pressButton('Back');

  expect(await screen.findByDisplayValue('1848')).toBeOnTheScreen();
  expect(screen.getByText('sites.csv')).toBeOnTheScreen();
});

it('shows the old and the new value of a change', async () => {
  const values = [{ column: 'credit', oldValue: 'Archiv', newValue: null } as const];
  await renderReport({
    ...CLEAN_REPORT,
    changes: [{ row: 2, action: 'updated', title: 'Dom', changedColumns: ['credit'], values }],
  });

  expect(screen.getByText('Before: Archiv')).toBeOnTheScreen();
  expect(screen.getByText('After: (empty)')).toBeOnTheScreen();
});

it.each([
  [/^Encoding/, 'Mac Roman', { encoding: 'macintosh' }],
  [/^Language of the texts/, 'English', { language: 'en' }],
])('imports with the choice under %s', async (rowName, optionName, expectedFields) => {
  const { getLastFields } = await renderReport(CLEAN_REPORT);
  await pressButton(rowName);
  await chooseOption(optionName);
  await waitFor(() => expect(getLastFields()).toMatchObject(expectedFields));

  await pressButton('Import 1 place');

  await waitFor(() =>
    expect(getLastFields()).toMatchObject({ ...expectedFields, dryRun: 'false' }),
  );
});

it('keeps the checked reading when checking another one fails', async () => {
  const { api, getLastFields } = await renderReport(CLEAN_REPORT);
  api.onPost(IMPORT_URL).networkError();
  await pressButton(/^Encoding/);
  await chooseOption('Mac Roman');
  await screen.findByText(/server is not answering/);

  await pressButton('Import 1 place');

  await waitFor(() => expect(getLastFields().dryRun).toBe('false'));
  expect(getLastFields().encoding).toBeUndefined();
});

it('moves a field to the column that the editor assigns it to', async () => {
  const { getLastFields } = await renderReport(CLEAN_REPORT);
  await pressButton(/^Columns/);
  await pressButton('Notes: Do not import');
  await chooseOption('Title');

  await pressButton('Check file');

  await waitFor(() => expect(getLastFields().columns).toBe('{"#1":"ignore","#2":"title_de"}'));
});

it('checks the choice for a likely duplicate before importing', async () => {
  const duplicates = [
    { row: 3, title: 'Dom', placeId: 'a', storedTitle: 'Domm', distanceM: 0, choice: null },
  ];
  const { getLastFields } = await renderReport({ ...CLEAN_REPORT, duplicateCount: 1, duplicates });
  await chooseOption('Same place');

  await pressButton('Check again');

  await waitFor(() =>
    expect(getLastFields()).toMatchObject({ duplicates: '{"3":"update"}', dryRun: 'true' }),
  );
});

async function renderMissingColumns(keys: ('lat' | 'lon' | 'title_de')[]) {
  const { api } = await renderWithFile();
  const importRefusal: ImportFileErrorDetails = {
    code: 'columns_missing',
    message: '',
    missingColumns: keys.map((key) => ({ key, acceptedHeaders: [key] })),
    fileColumns: REPORT.fileColumns,
  };
  api.onPost(IMPORT_URL).reply(422, createErrorBody('import_file_invalid', { importRefusal }));
  await pressButton('Check file');
  return api;
}

it('offers the columns with sample values when one is missing', async () => {
  await renderMissingColumns(['title_de']);

  await pressButton('Assign columns');

  expect(await screen.findByText('Alte Brücke')).toBeOnTheScreen();
});

it('checks assigned columns with the values that were entered meanwhile', async () => {
  const api = await renderMissingColumns(['title_de']);
  await screen.findByText('Assign columns');
  fireEvent.changeText(screen.getByLabelText('From year'), '1848');
  await pressButton('Assign columns');

  await pressButton('Check file');

  await waitFor(() => expect(api.history.post).toHaveLength(2));
  expect(Object.fromEntries(api.history.post[1]?.data)).toMatchObject({ periodStart: '1848' });
});

it('explains a missing position once, not as latitude and as longitude', async () => {
  await renderMissingColumns(['lat', 'lon']);

  expect(await screen.findByText(/Position: coordinates/)).not.toHaveTextContent(/Latitude/);
});

it('refuses a file over the limit without uploading it', async () => {
  const { api } = await renderWithFile(21 * 1024 * 1024);

  await pressButton('Check file');

  expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
  expect(api.history.post).toEqual([]);
});

it('hands the export to the share sheet', async () => {
  const { api, adapters } = await renderWithFile();
  const bytes = Uint8Array.of(80, 75);
  api.onGet('/admin/place-export').reply(200, bytes.buffer);

  await pressButton(/Export all places/);

  await waitFor(() =>
    expect(adapters.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'stadtspur-places.xlsx', bytes }),
    ),
  );
});
