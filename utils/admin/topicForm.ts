import type { AdminTopic, PinIcon } from '@/types/admin';
import type { Schemas } from '@/types/api';
import type { MediaItem, TranslatedText } from '@/types/forms';
import type { Exhaustive, MergeInput, SaveMetadata, StoredVersion } from '@/types/saving';
import {
  parseOptionalYear,
  toMediaDescription,
  toMediaItem,
  toTranslatedText,
  toTranslations,
  toYearText,
} from '@/utils/forms/formValues';
import { mergeValues } from '@/utils/saving/mergeValues';

export interface CategoryValues {
  /** Null until the server has derived it from the name. */
  key: string | null;
  name: TranslatedText;
  isSensitive: boolean;
  /** Null for the topic's icon. */
  icon: PinIcon | null;
  placeCount: number;
}

export interface TopicValues {
  title: TranslatedText;
  shortTitle: TranslatedText;
  intro: TranslatedText;
  easyLanguageIntro: string;
  periodStart: string;
  periodEnd: string;
  color: string;
  icon: PinIcon;
  categories: CategoryValues[];
  /** Holds at most one picture. */
  cover: MediaItem[];
  isPublished: boolean;
}

export function createBlankCategory(): CategoryValues {
  return { key: null, name: toTranslatedText(), isSensitive: false, icon: null, placeCount: 0 };
}

export function createNewTopicVersion(color: string): StoredVersion<TopicValues> {
  const values: TopicValues = {
    title: toTranslatedText(),
    shortTitle: toTranslatedText(),
    intro: toTranslatedText(),
    easyLanguageIntro: '',
    periodStart: '',
    periodEnd: '',
    color,
    icon: 'book',
    categories: [createBlankCategory()],
    cover: [],
    isPublished: false,
  };
  return { revision: 0, lastMutationId: null, values };
}

export function toTopicVersion(topic: AdminTopic): StoredVersion<TopicValues> {
  const values = {
    title: toTranslatedText(topic.title),
    shortTitle: toTranslatedText(topic.shortTitle),
    intro: toTranslatedText(topic.intro),
    easyLanguageIntro: topic.easyLanguageIntro ?? '',
    periodStart: toYearText(topic.periodStart),
    periodEnd: toYearText(topic.periodEnd),
    color: topic.color.toUpperCase(),
    icon: topic.icon,
    categories: topic.categories.map((category) => ({
      ...category,
      name: toTranslatedText(category.name),
    })),
    cover: topic.cover ? [toMediaItem(topic.cover)] : [],
    isPublished: topic.status === 'published',
  };
  return { revision: topic.revision, lastMutationId: topic.lastMutationId, values };
}

/** Expects the cover's key to be its media ID. */
export function toTopicInput(
  values: TopicValues,
  metadata: SaveMetadata,
): Exhaustive<Schemas['AdminTopicInput']> {
  const [cover] = values.cover;
  return {
    ...metadata,
    title: toTranslations(values.title),
    shortTitle: toTranslations(values.shortTitle),
    intro: toTranslations(values.intro),
    easyLanguageIntro: values.easyLanguageIntro,
    periodStart: parseOptionalYear(values.periodStart),
    periodEnd: parseOptionalYear(values.periodEnd),
    color: values.color,
    icon: values.icon,
    categories: values.categories.map(({ key, name, isSensitive, icon }) => ({
      key,
      name: toTranslations(name),
      isSensitive,
      icon,
    })),
    status: values.isPublished ? 'published' : 'draft',
    cover: cover ? { id: cover.key, ...toMediaDescription(cover) } : null,
  };
}

export function mergeTopicValues(input: MergeInput<TopicValues>) {
  // Merging two different covers by item would keep both.
  const hasSameCover = input.local.cover[0]?.key === input.remote.cover[0]?.key;
  return mergeValues(input, [['periodStart', 'periodEnd'], hasSameCover ? [] : ['cover']]);
}
