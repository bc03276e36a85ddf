import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { z } from 'zod';

import { sendStoredFile } from '../http/files.js';
import { defineOperation } from '../http/operation.js';

const FONT_CACHE_CONTROL = 'public, max-age=2592000';

// A browser tries the last face first, and fetches an earlier one only for a missing glyph.
const FONT_FACES = ['latin-ext', 'latin'].flatMap((subset) =>
  [400, 700].map((weight) => ({ weight, fileName: `gelasio-${subset}-${weight}-normal.woff2` })),
);

export const FONT_FACE_RULES = FONT_FACES.map(
  ({ weight, fileName }) =>
    `@font-face { font-family: Gelasio; font-weight: ${weight}; font-display: swap; src: url(/fonts/${fileName}); }`,
).join('\n');

export const getFontFile = defineOperation({
  operationId: 'getFontFile',
  summary: "Get a font of the server's pages",
  method: 'get',
  path: '/fonts/{fileName}',
  access: 'public',
  params: z.object({ fileName: z.enum(FONT_FACES.map(({ fileName }) => fileName)) }),
  responseContentType: 'font/woff2',
  handle({ params: { fileName }, response }) {
    const filePath = fileURLToPath(import.meta.resolve(`@fontsource/gelasio/files/${fileName}`));
    return sendStoredFile(response, path.dirname(filePath), fileName, FONT_CACHE_CONTROL);
  },
});
