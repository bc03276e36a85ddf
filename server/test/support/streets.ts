import { fileURLToPath } from 'node:url';

import type { ServiceContext } from '../../src/context.js';
import { importStreets } from '../../src/streets/importStreets.js';

/** The layout of each fixture is in the `.opl` file of the same name. */
type StreetFixture = 'streets' | 'singleStreet' | 'shortcuts';

export function getStreetFixturePath(name: StreetFixture = 'streets'): string {
  return fileURLToPath(new URL(`../fixtures/${name}.osm.pbf`, import.meta.url));
}

export function importStreetFixture(context: ServiceContext, name?: StreetFixture) {
  return importStreets(context, getStreetFixturePath(name), () => undefined);
}
