import { existsSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { isWithinBounds } from './city/bounds.js';

/** An error whose message tells the operator what to change. It is printed without a stack. */
export class OperatorError extends Error {}

/** Resolves a path from the directory in which the user typed the npm command. */
export function resolveUserPath(userPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? process.cwd(), userPath);
}

/** Returns the environment, after filling its unset variables from server/.env if that exists. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  const fileUrl = new URL('../.env', import.meta.url);
  if (existsSync(fileUrl)) process.loadEnvFile(fileUrl);
  return process.env;
}

export const publicUrlSchema = z.url({
  protocol: /^https?$/,
  error: 'expected an http:// or https:// URL',
});

const splitList = (text: string) => text.split(',').map((part) => part.trim());
const latitudeSchema = z.string().min(1).transform(Number).pipe(z.number().min(-90).max(90));
const longitudeSchema = z.string().min(1).transform(Number).pipe(z.number().min(-180).max(180));

const boundsSchema = z
  .string()
  .transform(splitList)
  .pipe(z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]))
  .refine(([west, south, east, north]) => west < east && south < north, {
    error: 'expected west,south,east,north',
  });

const centerSchema = z
  .string()
  .transform(splitList)
  .pipe(z.tuple([latitudeSchema, longitudeSchema]))
  .transform(([lat, lon]) => ({ lat, lon }));

const fingerprintListSchema = z
  .string()
  .toUpperCase()
  .transform(splitList)
  .pipe(
    z.array(
      z
        .string()
        .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'expected SHA-256 fingerprints as AB:CD:…'),
    ),
  );

export const settingsSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected a postgres:// URL' }),
    STORAGE_DIRECTORY: z.string('expected a directory path').transform(resolveUserPath),
    PUBLIC_URL: publicUrlSchema.optional(),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    LISTEN_ADDRESS: z.union([z.ipv4(), z.ipv6()], 'expected an IP address').optional(),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    CITY_NAME: z.string().default('Frankfurt am Main'),
    CITY_BOUNDS: boundsSchema.prefault('8.47,50.01,8.81,50.23'),
    CITY_CENTER: centerSchema.prefault('50.1106,8.6821'),
    OPERATOR_NAME: z.string().optional(),
    OPERATOR_ADDRESS: z.string().optional(),
    OPERATOR_EMAIL: z.email().optional(),
    APPLICATION_ID: z.string().default('de.stadtspur.app'),
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[0-9A-Z]{10}$/, 'expected 10 capitals or digits')
      .optional(),
    ANDROID_CERTIFICATE_FINGERPRINTS: fingerprintListSchema.optional(),
    APP_STORE_URL: publicUrlSchema.optional(),
    PLAY_STORE_URL: publicUrlSchema.optional(),
  })
  .refine(({ CITY_CENTER, CITY_BOUNDS }) => isWithinBounds(CITY_CENTER, CITY_BOUNDS), {
    path: ['CITY_CENTER'],
    error: 'expected lat,lon within CITY_BOUNDS',
    when: ({ issues }) => issues.length === 0,
  });

/** Validates environment variables, of which an empty one counts as unset. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
  throw new OperatorError(
    `Set these variables in the environment or in server/.env (see .env.example):\n  ${[...new Set(problems)].join('\n  ')}`,
  );
}

export function loadConfig(environment: NodeJS.ProcessEnv) {
  const settings = parseSettings(settingsSchema, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    storageDirectory: settings.STORAGE_DIRECTORY,
    publicUrl: settings.PUBLIC_URL?.replace(/\/+$/, '') ?? `http://localhost:${settings.PORT}`,
    port: settings.PORT,
    listenAddress: settings.LISTEN_ADDRESS,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    logLevel: settings.LOG_LEVEL,
    city: { name: settings.CITY_NAME, bounds: settings.CITY_BOUNDS, center: settings.CITY_CENTER },
    operator: {
      name: settings.OPERATOR_NAME ?? null,
      address: settings.OPERATOR_ADDRESS ?? null,
      email: settings.OPERATOR_EMAIL ?? null,
    },
    app: {
      applicationId: settings.APPLICATION_ID,
      appleTeamId: settings.APPLE_TEAM_ID,
      androidFingerprints: settings.ANDROID_CERTIFICATE_FINGERPRINTS,
      appStoreUrl: settings.APP_STORE_URL,
      playStoreUrl: settings.PLAY_STORE_URL,
    },
  };
}

export type Config = ReturnType<typeof loadConfig>;
