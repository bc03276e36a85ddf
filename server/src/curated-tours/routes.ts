import { toMuseumAuthor } from '../own-tours/author.js';
import { createAuthoringOperations } from '../own-tours/authoringOperations.js';
import { curatedTourInputSchema } from '../own-tours/schemas.js';

export const curatedTourOperations = createAuthoringOperations({
  resourceName: 'CuratedTour',
  resourceLabel: 'curated tour',
  access: 'editor',
  readPath: '/admin/tours',
  writePath: '/admin/tours',
  inputSchema: curatedTourInputSchema,
  toAuthor: toMuseumAuthor,
});
