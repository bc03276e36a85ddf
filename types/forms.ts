import type { PickedFile } from '@/adapters/types';

import type { Media } from './api';
import type { Language } from './language';

/** An empty string stands for a missing translation. */
export type TranslatedText = Record<Language, string>;

/** A picture, clip or recording in a form. It is either on the server or on the device. */
export interface MediaItem {
  /** The media ID of a file on the server, or else a local ID. */
  key: string;
  kind: Media['kind'];
  thumbnailUrl: string | null;
  /** Null for a file on the server. */
  file: PickedFile | null;
  /** A copy of `file` in the document directory. The system may clear the picker's cache. */
  storedPath: string | null;
  caption: TranslatedText;
  /** Describes a picture for screen readers. */
  altText: TranslatedText;
  credit: string;
  creditEn: string;
  year: string;
}
