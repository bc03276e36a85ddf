import { pino, type DestinationStream, type Logger } from 'pino';

import type { Config } from './config.js';

/** Keeps an allow-list of fields, since pg and nodemailer attach row values and addresses. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const code = 'code' in error ? error.code : undefined;
  return { type: error.name, code, message: error.message, stack: error.stack };
}

export function createLogger(level: Config['logLevel'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
