import type { Media, Schemas } from './api';
import type { Coordinate } from './geo';
import type { Language } from './language';

export type AuthoredTour = Schemas['AuthoredTour'];

/** An educator's own tours, or the museum's curated tours. */
export type TourScope = 'own' | 'curated';

export interface DraftStop {
  id: string;
  placeId: string;
  /** Copied from the place, so that a draft needs no place list. Null if it is hidden. */
  title: string | null;
  position: Coordinate | null;
  note: string;
  question: string;
  audio: Media | null;
  transcript: string;
}

/** Everything that the editor changes. */
export interface TourContent {
  title: string;
  description: string;
  language: Language;
  topicId: string | null;
  stops: DraftStop[];
}

export interface DraftError {
  code: Schemas['ErrorCode'];
  status: number;
  details?: Schemas['ErrorDetails'];
}

/** The edits that this device holds for one tour. */
export interface TourDraft {
  id: string;
  scope: TourScope;
  content: TourContent;
  /** False while the server would refuse a field of `content`. */
  isValid: boolean;
  /** The server's version that `content` started from. Revision 0 means that there is none. */
  base: { revision: number; isPublished: boolean; content: TourContent };
  /** The content as it was on the last press of Save, until the server has it. */
  submittedContent: TourContent | null;
  /** A request whose response has not arrived. It is repeated unchanged before any other. */
  pendingSave: { mutationId: string; content: TourContent } | null;
  saveError: DraftError | null;
}
