import { LIMITS } from '../limits.js';
import type { PlaceColumns } from '../places/columns.js';
import { normalizeLabel } from './text.js';

const MAX_EXTERNAL_ID_LENGTH = 200;

/** A column has a `textLength`, or else a parser of its own in rows/. */
interface Column {
  aliases: string[];
  textLength?: { min: number; max: number };
}

const TITLE_HEADERS = ['Titel', 'Title', 'Name'];
const SUMMARY_HEADERS = ['Kurztext', 'Summary', 'Kurzbeschreibung', 'Zusammenfassung'];
const BODY_HEADERS = ['Text', 'Body', 'Beschreibung', 'Description'];
const FATE_HEADERS = ['Schicksal', 'Fate'];
const CREDIT_HEADERS = ['Nachweis', 'Urheber', 'Quellenangabe', 'Credits', 'Credit'];

// A header without a language suffix is German, whichever language the header itself is in.
const GERMAN_SUFFIXES = ['', ' (de)', ' (Deutsch)', ' (German)'];
const ENGLISH_SUFFIXES = [' (en)', ' (Englisch)', ' (English)'];

function appendSuffixes(headers: string[], suffixes: string[]): string[] {
  return suffixes.flatMap((suffix) => headers.map((header) => header + suffix));
}

function defineTextColumn(aliases: string[], max: number, min = 1): Column {
  return { aliases, textLength: { min, max } };
}

const listGermanHeaders = (headers: string[]) => appendSuffixes(headers, GERMAN_SUFFIXES);
const listEnglishHeaders = (headers: string[]) => appendSuffixes(headers, ENGLISH_SUFFIXES);

/** One column for each stored value of a place, in the order of an export. */
export const VALUE_COLUMNS = {
  external_id: defineTextColumn(
    ['Externe ID', 'Inventarnummer', 'Inventar-Nr.', 'Inv.-Nr.', 'Inventory number'],
    MAX_EXTERNAL_ID_LENGTH,
  ),
  topic: { aliases: ['Thema'] },
  category: { aliases: ['Kategorie'] },
  title_de: defineTextColumn(
    listGermanHeaders(TITLE_HEADERS),
    LIMITS.titleMaxLength,
    LIMITS.titleMinLength,
  ),
  title_en: defineTextColumn(
    listEnglishHeaders(TITLE_HEADERS),
    LIMITS.titleMaxLength,
    LIMITS.titleMinLength,
  ),
  summary_de: defineTextColumn(listGermanHeaders(SUMMARY_HEADERS), LIMITS.summaryMaxLength),
  summary_en: defineTextColumn(listEnglishHeaders(SUMMARY_HEADERS), LIMITS.summaryMaxLength),
  body_de: defineTextColumn(listGermanHeaders(BODY_HEADERS), LIMITS.bodyMaxLength),
  body_en: defineTextColumn(listEnglishHeaders(BODY_HEADERS), LIMITS.bodyMaxLength),
  address: defineTextColumn(['Adresse', 'Anschrift'], LIMITS.addressMaxLength),
  lat: { aliases: ['Breitengrad', 'Latitude', 'Breite'] },
  lon: { aliases: ['Längengrad', 'Longitude', 'Länge', 'lng', 'long'] },
  period_start: {
    aliases: [
      'Jahr von',
      'Start year',
      'Von',
      'From',
      'Beginn',
      'Start',
      'Zeitraum von',
      'Year from',
    ],
  },
  period_end: {
    aliases: ['Jahr bis', 'End year', 'Bis', 'To', 'Ende', 'End', 'Zeitraum bis', 'Year to'],
  },
  credit: defineTextColumn(listGermanHeaders(CREDIT_HEADERS), LIMITS.creditMaxLength),
  source_url: defineTextColumn(
    ['Link', 'URL', 'Quell-URL', 'Quelle (URL)'],
    LIMITS.sourceUrlMaxLength,
  ),
  credit_en: defineTextColumn(listEnglishHeaders(CREDIT_HEADERS), LIMITS.creditMaxLength),
  easy_language_body: defineTextColumn(['Leichte Sprache', 'Easy language'], LIMITS.bodyMaxLength),
  inscription: defineTextColumn(['Inschrift'], LIMITS.inscriptionMaxLength),
  kind: { aliases: ['Ort oder Person'] },
  birth_name: defineTextColumn(['Geburtsname'], LIMITS.titleMaxLength),
  birth_date: { aliases: ['Geburtsdatum', 'Date of birth', 'Geboren', 'Born'] },
  death_date: {
    aliases: ['Todesdatum', 'Date of death', 'Sterbedatum', 'Gestorben', 'Died'],
  },
  fate_de: defineTextColumn(listGermanHeaders(FATE_HEADERS), LIMITS.fateMaxLength),
  fate_en: defineTextColumn(listEnglishHeaders(FATE_HEADERS), LIMITS.fateMaxLength),
} satisfies Record<Exclude<keyof PlaceColumns, 'topic_id'> | 'topic' | 'external_id', Column>;

export type ColumnKey = keyof typeof VALUE_COLUMNS | 'id' | 'revision' | 'coordinates' | 'period';

export const COLUMNS: Record<ColumnKey, Column> = {
  id: { aliases: [] },
  revision: { aliases: [] },
  ...VALUE_COLUMNS,
  coordinates: { aliases: ['Koordinaten', 'Geokoordinaten', 'Position', 'GPS', 'lat/lon'] },
  period: { aliases: ['Zeitraum', 'Jahr', 'Year'] },
};

export const COLUMN_KEYS = Object.keys(COLUMNS) as ColumnKey[];

const COLUMN_KEY_BY_LABEL = new Map(
  COLUMN_KEYS.flatMap((key) =>
    [key, ...COLUMNS[key].aliases].map((header) => [normalizeLabel(header), key] as const),
  ),
);

export function findColumnKey(header: string): ColumnKey | undefined {
  return COLUMN_KEY_BY_LABEL.get(normalizeLabel(header));
}

/** Returns the key and its two most common aliases, for messages. */
export function listAcceptedHeaders(key: ColumnKey): string[] {
  return [key, ...COLUMNS[key].aliases.slice(0, 2)];
}
