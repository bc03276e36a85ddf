import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern and never the URL, which can hold a tour code or search text. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAtMs = performance.now();
    response.on('close', () => {
      logger.info(
        {
          method: request.method,
          route: request.route?.path ?? null,
          // Null when the connection closed before the response was complete.
          status: response.writableFinished ? response.statusCode : null,
          durationMs: Math.round(performance.now() - startedAtMs),
        },
        'Request completed',
      );
    });
    next();
  };
}
