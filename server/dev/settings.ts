import { fileURLToPath } from 'node:url';

import { z } from 'zod';

import { loadConfig, parseSettings, resolveUserPath } from '../src/config.js';
import { getDatabaseName } from './databaseAdministration.js';

const devSettingsSchema = z.object({
  DATABASE_URL: z.url().default('postgres://localhost:5432/stadtspur_dev'),
  DEV_MAIL_PORT: z.coerce.number().int().min(1).max(65_535).optional(),
  CITY_DATA_DIRECTORY: z.string().transform(resolveUserPath).optional(),
});

const SAMPLE_OPERATOR = {
  OPERATOR_NAME: 'Beispielmuseum Frankfurt',
  OPERATOR_ADDRESS: 'Musterstraße 1, 60311 Frankfurt am Main',
  OPERATOR_EMAIL: 'museum@example.org',
};

/** The production settings, with a default for each required one. */
export function loadDevSettings(environment: NodeJS.ProcessEnv) {
  const settings = parseSettings(devSettingsSchema, environment);
  // Rows name files in the storage directory, so each database gets its own.
  const storageUrl = new URL(
    `../storage/${getDatabaseName(settings.DATABASE_URL)}`,
    import.meta.url,
  );
  const config = loadConfig({
    ...SAMPLE_OPERATOR,
    ...environment,
    DATABASE_URL: settings.DATABASE_URL,
    STORAGE_DIRECTORY: environment.STORAGE_DIRECTORY || fileURLToPath(storageUrl),
    LOG_LEVEL: environment.LOG_LEVEL || 'warn',
  });
  return {
    config,
    mailPort: settings.DEV_MAIL_PORT ?? config.port + 1,
    cityDataDirectory: settings.CITY_DATA_DIRECTORY,
  };
}
