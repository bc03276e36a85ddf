import type { Place } from '@/types/api';

/** The summary followed by the body. A summary that is only the start of the body is left out. */
export function getPlaceText({ summary, body }: Pick<Place, 'summary' | 'body'>): string {
  const collapseWhitespace = (text: string) => text.replace(/\s+/g, ' ').trim();
  const isExcerpt = collapseWhitespace(body).startsWith(
    collapseWhitespace(summary.replace(/…$/, '')),
  );
  return isExcerpt ? body : [summary, body].filter(Boolean).join('\n\n');
}
