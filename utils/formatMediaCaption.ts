import type { Media } from '@/types/api';

import { joinLabels } from './joinLabels';

/** Caption, year and credit. The year is left out when the caption already names it. */
export function formatMediaCaption(media: Pick<Media, 'caption' | 'year' | 'credit'>): string {
  const year = media.year === null ? '' : String(media.year);
  const details = joinLabels(!media.caption?.includes(year) && year, media.credit);
  return media.caption?.endsWith('.')
    ? `${media.caption} ${details}`.trim()
    : joinLabels(media.caption, details);
}
