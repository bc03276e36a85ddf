import type { Schemas } from './api';
import type { MediaItem, TranslatedText } from './forms';
import type { Coordinate } from './geo';
import type { Language } from './language';
import type { SaveAttempt, StoredVersion } from './saving';

export type EditablePlace = Schemas['EditablePlace'];
export type PlaceStatus = Schemas['PlaceStatus'];
export type Proposal = Schemas['Proposal'];
export type ProposalSummary = Schemas['ProposalSummary'];

/** A proposal has one language and goes to review. An editor writes both and saves directly. */
export type PlaceFormMode = 'proposal' | 'editor';

export interface PlaceFormValues {
  /** The language whose texts a proposal uses. */
  language: Language;
  kind: Schemas['PlaceKind'];
  title: TranslatedText;
  /** This and the next three fields are sent for the kind `person` only. */
  birthName: string;
  birthDate: string;
  deathDate: string;
  fate: TranslatedText;
  inscription: string;
  summary: TranslatedText;
  body: TranslatedText;
  easyLanguageBody: string;
  topicId: string;
  category: string;
  periodStart: string;
  periodEnd: string;
  position: Coordinate | null;
  address: string;
  credit: string;
  creditEn: string;
  sourceUrl: string;
  media: MediaItem[];
  /** The `key` of a picture in `media`. Any other text stands for none. */
  thenMediaKey: string;
  nowMediaKey: string;
}

/** A place as the server holds it. A new one has revision 0 and no status. */
export interface PlaceVersion extends StoredVersion<PlaceFormValues> {
  placeId: string;
  status: PlaceStatus | null;
  rejectReason: string | null;
  isGeocoded: boolean;
  tourCount: number;
  /** True when an editor has translated the proposal, which fixes its language. */
  isTranslated?: boolean;
}

export interface PlaceDraft {
  /** The version that the edit started from. */
  base: PlaceVersion;
  values: PlaceFormValues;
  /** The media IDs of the files uploaded so far, by `MediaItem.key`. */
  uploadedIds: Record<string, string>;
  lastAttempt: SaveAttempt | null;
}

export interface TopicOption {
  id: string;
  title: string;
  isDraft?: boolean;
  categories: { key: string; name: string }[];
}
