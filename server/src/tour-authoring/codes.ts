import { randomInt } from 'node:crypto';

import { executeStatement, type Queryable } from '../database/queries.js';

const CODE_LENGTH = 6;

// Omits the look-alikes 0 and O, 1, I and L, 5 and S, 8 and B, and Z (for 2) and U (for V).
const CODE_ALPHABET = '234679ACDEFGHJKMNPQRTVWXY';

export function generateTourCode(): string {
  const drawCharacter = () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: CODE_LENGTH }, drawCharacter).join('');
}

/** Reserves a code that no tour has ever had. */
export async function issueTourCode(
  database: Queryable,
  generateCode = generateTourCode,
): Promise<string> {
  const code = generateCode();
  const insertedCount = await executeStatement(
    database,
    'INSERT INTO tour_codes (code) VALUES ($1) ON CONFLICT DO NOTHING',
    [code],
  );
  return insertedCount === 1 ? code : issueTourCode(database, generateCode);
}
