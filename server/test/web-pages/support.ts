import type { TestServer } from '../support/testServer.js';

export const MARKUP = `"><script>alert('x')</script>`;
export const ESCAPED_MARKUP = '&quot;&gt;&lt;script&gt;';
export const NOINDEX_TAG = '<meta name="robots" content="noindex" />';

export const fetchPage = ({ api }: Pick<TestServer, 'api'>, url: string) =>
  api.get(url).set('Accept-Language', 'en').expect('Content-Type', /html/);

export function findPreviewTag(page: string, name: string): string | undefined {
  return new RegExp(`property="og:${name}"\\s+content="([^"]*)"`).exec(page)?.[1];
}
