import type { PlaceFields } from './fields.js';

/** Returns the values of the table `places`. A site stores no person. */
export function toPlaceColumns(fields: PlaceFields) {
  const person = fields.kind === 'person' ? fields.person : null;
  return {
    topic_id: fields.topicId,
    category: fields.category,
    kind: fields.kind,
    title_de: fields.title.de,
    title_en: fields.title.en,
    summary_de: fields.summary.de,
    summary_en: fields.summary.en,
    body_de: fields.body.de,
    body_en: fields.body.en,
    easy_language_body: fields.easyLanguageBody,
    inscription: fields.inscription,
    birth_name: person?.birthName ?? null,
    birth_date: person?.birthDate ?? null,
    death_date: person?.deathDate ?? null,
    fate_de: person?.fate.de ?? null,
    fate_en: person?.fate.en ?? null,
    address: fields.address,
    lat: fields.lat,
    lon: fields.lon,
    period_start: fields.periodStart,
    period_end: fields.periodEnd,
    credit: fields.credit,
    credit_en: fields.creditEn,
    source_url: fields.sourceUrl,
  };
}

/** Derived, so that `toPlaceFields` compiles only when `toPlaceColumns` writes what it reads. */
export type PlaceColumns = ReturnType<typeof toPlaceColumns>;

function toPlaceFields(columns: PlaceColumns): PlaceFields {
  const person = {
    birthName: columns.birth_name,
    birthDate: columns.birth_date,
    deathDate: columns.death_date,
    fate: { de: columns.fate_de, en: columns.fate_en },
  };
  return {
    topicId: columns.topic_id,
    category: columns.category,
    kind: columns.kind,
    title: { de: columns.title_de, en: columns.title_en },
    summary: { de: columns.summary_de, en: columns.summary_en },
    body: { de: columns.body_de, en: columns.body_en },
    easyLanguageBody: columns.easy_language_body,
    inscription: columns.inscription,
    person: columns.kind === 'person' ? person : null,
    address: columns.address,
    lat: columns.lat,
    lon: columns.lon,
    periodStart: columns.period_start,
    periodEnd: columns.period_end,
    credit: columns.credit,
    creditEn: columns.credit_en,
    sourceUrl: columns.source_url,
  };
}

/** Selects the `columns` that `expandPlaceColumns` expects. */
export const ALL_PLACE_COLUMNS = 'to_json(places) AS columns';

export type WithPlaceColumns<Row> = Omit<Row, keyof PlaceFields> & { columns: PlaceColumns };

export function expandPlaceColumns<Row extends { columns: PlaceColumns }>({
  columns,
  ...row
}: Row) {
  return { ...row, ...toPlaceFields(columns) };
}
