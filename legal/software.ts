import licenses from './software.generated.json';
import type { LegalSection, SoftwareLicense } from './types';

/** Every package in the phone builds, from `npm run generate:licenses`. It is not translated. */
export const SOFTWARE_LICENSES: LegalSection[] = licenses.map(
  ({ title, notices, terms }: SoftwareLicense) => ({
    heading: title,
    paragraphs: [...notices, ...terms],
  }),
);
