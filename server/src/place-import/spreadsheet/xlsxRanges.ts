// Merged cells and hyperlinks, which read-excel-file does not report.
import path from 'node:path/posix';

import { Parser } from 'htmlparser2';

import type { Archive } from './archive.js';

/** The rows of a range, in its first column. Indexes are 0-based and inclusive. */
export interface CellRange {
  columnIndex: number;
  firstRowIndex: number;
  lastRowIndex: number;
}

export interface SheetRanges {
  mergedRanges: CellRange[];
  links: (CellRange & { target: string })[];
}

type Attributes = Partial<Record<string, string>>;

const WORKBOOK_PATH = 'xl/workbook.xml';
const RANGE_PATTERN = /^([A-Z]+)(\d+)(?::[A-Z]+(\d+))?$/;
const LINK_FORMULA_PATTERN = /^HYPERLINK\("([^"]+)"\s*[,)]/;

const removePrefix = (name: string) => name.slice(name.indexOf(':') + 1);

function getRelationshipId(attributes: Attributes): string {
  return Object.entries(attributes).find(([name]) => name.endsWith(':id'))?.[1] ?? '';
}

function parseRange(reference = ''): CellRange[] {
  const [, letters, firstRow, lastRow = firstRow] = RANGE_PATTERN.exec(reference) ?? [];
  if (!letters) return [];
  const columnNumber = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
  return [
    {
      columnIndex: columnNumber - 1,
      firstRowIndex: Number(firstRow) - 1,
      lastRowIndex: Number(lastRow) - 1,
    },
  ];
}

function listElements(xml: Buffer, elementName: string): Attributes[] {
  const elements: Attributes[] = [];
  const onopentag = (name: string, attributes: Attributes) => {
    if (removePrefix(name) === elementName) elements.push(attributes);
  };
  // Most sheets lack the element, and searching is far cheaper than parsing.
  if (xml.includes(elementName)) new Parser({ onopentag }, { xmlMode: true }).end(xml.toString());
  return elements;
}

async function readRelationshipTargets(archive: Archive, partPath: string) {
  const { dir, base } = path.parse(partPath);
  const elements = listElements(
    await archive.readEntry(`${dir}/_rels/${base}.rels`),
    'Relationship',
  );
  return new Map(elements.map(({ Id, Target }) => [Id, Target]));
}

function listFormulaLinks(xml: Buffer): SheetRanges['links'] {
  const links: SheetRanges['links'] = [];
  if (!xml.includes('HYPERLINK(')) return links;
  let cellReference: string | undefined;
  let text = '';
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        if (removePrefix(name) === 'c') cellReference = attributes.r;
        text = '';
      },
      ontext: (chunk) => (text += chunk),
      onclosetag(name) {
        const target = removePrefix(name) === 'f' && LINK_FORMULA_PATTERN.exec(text)?.[1];
        if (target) links.push(...parseRange(cellReference).map((range) => ({ ...range, target })));
      },
    },
    { xmlMode: true },
  );
  parser.end(xml.toString());
  return links;
}

async function readSheetRanges(archive: Archive, sheetPath: string): Promise<SheetRanges> {
  const xml = await archive.readEntry(sheetPath);
  const targets = await readRelationshipTargets(archive, sheetPath);
  const links = listElements(xml, 'hyperlink').flatMap((attributes) => {
    const url = targets.get(getRelationshipId(attributes));
    // Excel stores a URL's fragment apart from it.
    const target = attributes.location ? `${url}#${attributes.location}` : url;
    return url && target ? parseRange(attributes.ref).map((range) => ({ ...range, target })) : [];
  });
  return {
    mergedRanges: listElements(xml, 'mergeCell').flatMap(({ ref }) => parseRange(ref)),
    links: [...links, ...listFormulaLinks(xml)],
  };
}

export async function readRangesBySheetName(archive: Archive): Promise<Map<string, SheetRanges>> {
  const targets = await readRelationshipTargets(archive, WORKBOOK_PATH);
  const rangesBySheetName = new Map<string, SheetRanges>();
  for (const attributes of listElements(await archive.readEntry(WORKBOOK_PATH), 'sheet')) {
    const target = targets.get(getRelationshipId(attributes)) ?? '';
    const sheetPath = path.resolve('/xl', target).slice(1);
    rangesBySheetName.set(attributes.name ?? '', await readSheetRanges(archive, sheetPath));
  }
  return rangesBySheetName;
}
