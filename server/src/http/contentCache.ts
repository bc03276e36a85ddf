import { promisify } from 'node:util';
import zlib from 'node:zlib';

import type { Request, Response } from 'express';
import { LRUCache } from 'lru-cache';
import type pg from 'pg';

import { createSharedReader } from '../database/sharedReader.js';
import { createEtag } from './etag.js';

export const JSON_CONTENT_TYPE = 'application/json; charset=utf-8';

const MAX_CACHE_BYTES = 128 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 1024;
// Below this size, compression saves less than a network packet or two.
const MIN_COMPRESSED_BYTES = 4096;
// The place list hardly shrinks at quality 5 or with a larger window, but takes twice as long.
const BROTLI_OPTIONS = {
  params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 4, [zlib.constants.BROTLI_PARAM_LGWIN]: 18 },
};

const VERSION_STATEMENT = {
  name: 'read_content_version',
  text: 'SELECT version FROM content_version',
};

const compressBrotli = promisify(zlib.brotliCompress);
const compressGzip = promisify(zlib.gzip);

interface CachedResponse {
  etag: string;
  identity: Buffer;
  compressed?: { br: Buffer; gzip: Buffer };
}

type LoadContent = () => unknown;

async function encodeResponse(loadContent: LoadContent): Promise<CachedResponse> {
  const identity = Buffer.from(JSON.stringify(await loadContent()));
  // Derived from the bytes, so that an unrelated edit still ends in a 304.
  const etag = createEtag(identity);
  if (identity.length < MIN_COMPRESSED_BYTES) return { etag, identity };
  const [br, gzip] = await Promise.all([
    compressBrotli(identity, BROTLI_OPTIONS),
    compressGzip(identity),
  ]);
  return { etag, identity, compressed: { br, gzip } };
}

function sendCachedResponse(request: Request, response: Response, cached: CachedResponse): void {
  response.setHeader('ETag', cached.etag);
  response.vary('Accept-Language, Accept-Encoding');
  if (request.fresh) {
    response.status(304).end();
    return;
  }
  const encoding =
    cached.compressed && (['br', 'gzip'] as const).find((name) => request.acceptsEncodings(name));
  const body = (encoding && cached.compressed?.[encoding]) ?? cached.identity;
  if (encoding) response.setHeader('Content-Encoding', encoding);
  response.setHeader('Content-Type', JSON_CONTENT_TYPE);
  response.setHeader('Content-Length', body.length);
  response.end(body);
}

/** Holds serialised and compressed JSON responses for as long as the content version lasts. */
export function createContentCache(database: pg.Pool) {
  const readContentVersion = createSharedReader<{ version: string }>(database, VERSION_STATEMENT);
  let latestVersion: string | undefined;
  const cache = new LRUCache<string, CachedResponse, LoadContent>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ identity, compressed }) =>
      ENTRY_OVERHEAD_BYTES +
      identity.length +
      (compressed ? compressed.br.length + compressed.gzip.length : 0),
    fetchMethod: (_key, _staleValue, { context }) => encodeResponse(context),
    // A request that is waiting for an evicted entry still gets its response.
    ignoreFetchAbort: true,
  });

  return {
    async sendContent(request: Request, response: Response, key: string, loadContent: LoadContent) {
      const version = (await readContentVersion())[0]?.version;
      if (version !== latestVersion) cache.clear();
      latestVersion = version;
      const cached = await cache.forceFetch(`${version} ${key}`, { context: loadContent });
      sendCachedResponse(request, response, cached);
    },
  };
}

export type ContentCache = ReturnType<typeof createContentCache>;
