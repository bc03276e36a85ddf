import { createPlace, SYNAGOGUE } from './fixtures';

/** A fictitious person with every field. */
export const PERSON = createPlace({
  ...SYNAGOGUE,
  id: 'person-1',
  kind: 'person',
  title: 'Anna Beispiel geb. Muster',
  periodStart: 1933,
  periodEnd: 1945,
  birthYear: 1896,
  deathYear: 1942,
  summary: '',
  body: '',
  inscription: 'HIER WOHNTE\nANNA BEISPIEL\nGEB. MUSTER\nJG. 1896\nFLUCHT IN DEN TOD',
  person: {
    birthName: 'Muster',
    birthDate: '1896-08-17',
    deathDate: '1942-05',
    fate: '1942 Suizid',
    fateLanguage: 'de',
  },
  sourceUrl: 'https://www.example.org/anna',
  sameAddressPlaces: [
    { id: 'person-2', title: 'Bernd Beispiel', birthYear: 1893, deathYear: null },
    { id: 'person-3', title: 'Clara Beispiel', birthYear: 1924, deathYear: 1942 },
  ],
});
