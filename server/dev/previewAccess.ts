import cors from 'cors';
import type { RequestHandler } from 'express';
import onHeaders from 'on-headers';

const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Runs after helmet has set its `same-origin` policy, which blocks the preview's pictures. */
const allowCrossOriginResources: RequestHandler = (_request, response, next) => {
  onHeaders(response, () => response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin'));
  next();
};

/** Lets the browser preview, which has its own port, use the API. The phone app needs none of it. */
export function createPreviewAccess(): RequestHandler[] {
  return [
    cors({ origin: PREVIEW_ORIGIN, exposedHeaders: ['ETag', 'Content-Disposition'] }),
    allowCrossOriginResources,
  ];
}
