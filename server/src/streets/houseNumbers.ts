const MAX_RANGE_LENGTH = 100;
const RANGE_PATTERN = /^(\d+)[a-z]?-(\d+)[a-z]?$/;
const HOUSE_NUMBER_PATTERN = /^(.*?[^\d\s,])[\s,]*(\d{1,4} ?[a-z]?(?: ?[-–/] ?\d{1,4} ?[a-z]?)?)$/i;
// ", 60311 Frankfurt am Main" or ", Frankfurt" after a street or a house number.
const LOCALITY_PATTERN = /(?:[,\s]\s*(\d{5})\b\D*|,\D*)$/;

export interface ParsedAddress {
  streetName: string;
  /** Normalised, such as `27`, `3a` or `20-22`. */
  houseNumber: string;
  postcode: string | null;
}

export function normalizeHouseNumber(houseNumber: string): string {
  return houseNumber.toLowerCase().replaceAll(/\s/g, '').replaceAll(/[–/]/g, '-');
}

/** Lists the houses of a normalised number: `20-24` gives 20, 22 and 24, and `1;3` gives 1 and 3. */
export function expandHouseNumber(houseNumber: string): string[] {
  return houseNumber.split(/[;,+]/).flatMap((part) => {
    const range = RANGE_PATTERN.exec(part);
    if (!range) return part;
    const first = Number(range[1]);
    const span = Number(range[2]) - first;
    // A range ascends: `203-3` is flat 3 of house 203.
    if (span < 0) return String(first);
    if (span === 0 || span > MAX_RANGE_LENGTH) return part.split('-');
    // Ends of equal parity lie on one side of the street.
    const step = span % 2 === 0 ? 2 : 1;
    return Array.from({ length: span / step + 1 }, (_, index) => String(first + index * step));
  });
}

/** Returns null unless `text` is a name followed by a house number. */
export function parseAddress(text: string): ParsedAddress | null {
  const singleLine = text.replaceAll(/\s+/g, ' ').trim();
  const locality = LOCALITY_PATTERN.exec(singleLine);
  const [, streetName, houseNumber] =
    HOUSE_NUMBER_PATTERN.exec(singleLine.slice(0, locality?.index)) ?? [];
  if (!streetName || !houseNumber) return null;
  return {
    streetName,
    houseNumber: normalizeHouseNumber(houseNumber),
    postcode: locality?.[1] ?? null,
  };
}
