import type { Language } from './language';

/** Text for one voice, which `language` selects. */
export interface SpokenPassage {
  text: string;
  language: Language;
}
