import { writeFile } from 'node:fs/promises';

import { tourBundleManifestSchema } from '../bundles/schemas.js';
import { errorSchema } from '../errorSchema.js';
import { createOpenApiDocument } from '../http/openApi.js';
import { operations } from '../operations.js';

const document = createOpenApiDocument(operations, errorSchema, [tourBundleManifestSchema]);

await writeFile(
  new URL('../../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
