import pg from 'pg';
import { destination as createDestination, pino, type DestinationStream, type Logger } from 'pino';

import type { Config } from './config.js';

// PostgreSQL quotes the offending value in data exceptions (22) and in syntax errors of a tsquery.
const VALUE_QUOTING_CODE_PATTERN = /^(22...|42601)$/;
// A write for each request's line would wake a thread each time. An exit flushes the rest.
const BUFFERING = { sync: false, minLength: 4096, periodicFlush: 100 };

/** Keeps an allow-list of fields, since pg and nodemailer attach row values and addresses. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const { name: type, message, stack } = error;
  const code = 'code' in error ? error.code : undefined;
  if (error instanceof pg.DatabaseError && VALUE_QUOTING_CODE_PATTERN.test(error.code ?? '')) {
    return { type, code, message: error.routine, stack: stack?.replace(message, '') };
  }
  return { type, code, message, stack };
}

export function createLogger(
  level: Config['logLevel'],
  destination: DestinationStream = createDestination(BUFFERING),
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
