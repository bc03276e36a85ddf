// Fills several databases and storage directories with fresh seed data, and imports it only once.
// Usage: tsx dev/seedLocations.ts '[{"databaseUrl": "…", "storageDirectory": "…"}, …]'
import { z } from 'zod';

import { exitWithError } from '../src/cli/runCommand.js';
import { loadEnvironment } from '../src/config.js';
import { createServiceContext } from '../src/context.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { copyDevData, prepareDevData, type DataLocation } from './devData.js';
import { seedDatabase } from './seed.js';
import { loadDevSettings } from './settings.js';

const locationSchema = z.object({ databaseUrl: z.url(), storageDirectory: z.string() });
const locationsSchema = z.tuple([locationSchema], locationSchema);

async function seedLocation(location: DataLocation): Promise<void> {
  await prepareDevData(location, { reset: true });
  await migrateDatabase(location.databaseUrl);
  const { config } = loadDevSettings(loadEnvironment());
  const context = createServiceContext({ ...config, ...location });
  await seedDatabase(context);
  await context.pool.end();
}

async function seedLocations(json = ''): Promise<void> {
  const [source, ...targets] = locationsSchema.parse(JSON.parse(json));
  await seedLocation(source);
  for (const target of targets) await copyDevData(source, target);
}

await seedLocations(process.argv[2]).catch(exitWithError);
