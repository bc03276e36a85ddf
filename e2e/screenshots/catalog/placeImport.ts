import type { ActionContext, Screen } from './types';

const REPORT_ROWS = [
  'Title;Topic;Category;Year;Latitude;Longitude;Notiz',
  'Fährhaus;{topic};{category};1848;50.1052;8.6868;geprüft',
  'Zollhaus;{topic};{category};1848;8.6821;50.1106;',
];
const CHANGE_ROWS = [
  'id;revision;Titel;Jahr;Nachweis',
  '{id};1;{title}, Nordseite;um 1850;Stadtarchiv',
];
const DUPLICATE_ROWS = [
  'Titel;Thema;Kategorie;Jahr;Koordinaten',
  '{title};{topic};{category};1848;50.1052 8.6868',
];
const UNKNOWN_COLUMN_ROWS = [
  'Denkmalnummer;Strasse;Nummer;Baujahr;Objekt',
  '0001;Beispielweg;3;1910;Wohnhaus',
  '0002;Musterweg;7;14. Jh.;Turm',
];

async function checkFile({ content: { place }, page, press, t }: ActionContext, rows: string[]) {
  const csv = rows
    .join('\n')
    .replaceAll('{id}', place.id)
    .replaceAll('{title}', place.title)
    .replaceAll('{topic}', place.topicId)
    .replaceAll('{category}', place.category);
  const fileChooser = page.waitForEvent('filechooser');
  await press(t('placeImport.file.choose'));
  const file = { name: 'places.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) };
  await (await fileChooser).setFiles(file);
  await page.getByText(file.name).waitFor();
  await press(t('placeImport.check'));
}

async function openMapping(context: ActionContext) {
  await checkFile(context, UNKNOWN_COLUMN_ROWS);
  await context.press(context.t('placeImport.mapping.title'));
}

export const IMPORT_SCREEN: Screen = {
  name: 'import',
  route: 'admin/import',
  states: {
    report: { act: (context) => checkFile(context, REPORT_ROWS) },
    changes: {
      async act(context) {
        await context.page.getByRole('switch').click();
        await checkFile(context, CHANGE_ROWS);
      },
    },
    duplicates: { act: (context) => checkFile(context, DUPLICATE_ROWS) },
    encoding: {
      async act(context) {
        await checkFile(context, REPORT_ROWS);
        await context.press(context.t('placeImport.reading.encoding'));
      },
    },
    'columns-missing': { act: (context) => checkFile(context, UNKNOWN_COLUMN_ROWS) },
    mapping: { act: openMapping },
    'mapping-field': {
      async act(context) {
        await openMapping(context);
        await context.press('Strasse');
      },
    },
  },
};
