import { accountOperations } from './account/routes.js';
import { authOperations } from './auth/routes.js';
import { bundleOperations } from './bundles/routes.js';
import { changeOperations } from './changes/routes.js';
import { cityOperations } from './city/routes.js';
import { correctionOperations } from './corrections/routes.js';
import { historicalMapOperations } from './historical-maps/routes.js';
import type { Operation } from './http/operation.js';
import { mapScanOperations } from './map-scans/routes.js';
import { mediaOperations } from './media/routes.js';
import { overviewOperations } from './overview/routes.js';
import { placeEditingOperations } from './place-editing/routes.js';
import { placeImportOperations } from './place-import/routes.js';
import { placeOperations } from './places/routes.js';
import { proposalOperations } from './proposals/routes.js';
import { routingOperations } from './routing/routes.js';
import { searchOperations } from './search/routes.js';
import { topicPreviewOperations } from './topic-preview/routes.js';
import { topicOperations } from './topics/routes.js';
import { tourAuthoringOperations } from './tour-authoring/routes.js';
import { tourReportOperations } from './tour-reports/routes.js';
import { tourOperations } from './tours/routes.js';
import { userOperations } from './users/routes.js';
import { walkOperations } from './walks/routes.js';
import { webPageOperations } from './web-pages/routes.js';

/** Every operation of the API. Express tries them in this order, so frequent ones come first. */
export const operations: Operation[] = [
  ...placeOperations,
  ...searchOperations,
  ...routingOperations,
  ...mediaOperations,
  ...historicalMapOperations,
  ...mapScanOperations,
  ...cityOperations,
  ...topicOperations,
  ...tourOperations,
  ...bundleOperations,
  ...walkOperations,
  ...tourAuthoringOperations,
  ...tourReportOperations,
  ...authOperations,
  ...accountOperations,
  ...proposalOperations,
  ...placeImportOperations,
  ...placeEditingOperations,
  ...correctionOperations,
  ...overviewOperations,
  ...topicPreviewOperations,
  ...userOperations,
  ...changeOperations,
  ...webPageOperations,
];
