import type { ErrorRequestHandler, Request, Response } from 'express';
import type { Logger } from 'pino';

import { LIMITS } from '../limits.js';
import { ApiError } from './errors.js';

// Socket and DNS errors; PostgreSQL's connection (08), resource (53) and shutdown (57P) classes; a
// deadlock (40P01); and a database that accepts no connections (55000) or no writes (25006).
const UNAVAILABLE_CODE_PATTERN =
  /^(ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|08...|25006|40P01|53...|55000|57P..)$/;
// pg gives these failures no code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /Connection terminated|trying to connect|not queryable|read timeout/;

/** Translates the 4xx errors that Express, its body parser and its file sender throw. */
function convertClientError(status: number): ApiError {
  switch (status) {
    case 404:
      return new ApiError('not_found', 'The file does not exist');
    case 413: {
      const limit = LIMITS.jsonBodyMaxBytes;
      return new ApiError('payload_too_large', `The body exceeds ${limit} bytes`, { limit });
    }
    case 415:
      return new ApiError('unsupported_media_type', 'The body must be JSON in UTF-8');
    case 416:
      return new ApiError('range_not_satisfiable', 'The Range header lies outside the file');
    default:
      return new ApiError('validation_failed', 'The URL, a header or the JSON body is malformed');
  }
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const { status = 500, code = '', message = '', syscall } = Object(error);
  if (status >= 400 && status < 500) return convertClientError(status);
  // sharp reports a full disk in its message alone.
  if (code === 'ENOSPC' || code === 'EDQUOT' || message.includes('No space left on device')) {
    return new ApiError('storage_full', 'The storage directory is full');
  }
  // A stopped PostgreSQL removes its Unix socket, so connecting fails with ENOENT.
  if (
    syscall === 'connect' ||
    UNAVAILABLE_CODE_PATTERN.test(code) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(message)
  ) {
    return new ApiError('service_unavailable', 'The database is unavailable');
  }
  return new ApiError('internal_error', 'The server failed to handle the request');
}

export type SendError = (error: ApiError, request: Request, response: Response) => void;

const sendJsonError: SendError = ({ status, code, message, details }, _request, response) => {
  response.status(status).set('Cache-Control', 'no-store').type('json');
  response.json({ code, message, details });
};

export function createErrorHandler(logger: Logger, sendError = sendJsonError): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    // Queued work was dropped because its client had disconnected.
    if (response.closed && Object(error).name === 'AbortError') return;
    if (response.headersSent) {
      // Passing the error on would print it to stderr, unstructured and unfiltered.
      logger.error({ err: error }, 'Response failed');
      response.destroy();
      return next();
    }
    const apiError = convertToApiError(error);
    const { status, details } = apiError;
    if (status >= 500) logger.error({ err: error }, 'Request failed');
    if (details?.retryAfterSec) response.set('Retry-After', String(details.retryAfterSec));
    response.removeHeader('ETag');
    sendError(apiError, request, response);
  };
}
