import type { AdminTopic, PinIcon } from '@/types/admin';
import type { Schemas } from '@/types/api';
import type { MediaItem, TranslatedText } from '@/types/forms';
import {
  parseOptionalYear,
  toMediaItem,
  toTranslatedText,
  toTranslations,
  toYearText,
} from '@/utils/forms/formValues';

export interface CategoryValues {
  /** Null until the server has derived it from the name. */
  key: string | null;
  name: TranslatedText;
  isSensitive: boolean;
  placeCount: number;
}

export interface TopicValues {
  title: TranslatedText;
  shortTitle: TranslatedText;
  intro: TranslatedText;
  periodStart: string;
  periodEnd: string;
  color: string;
  icon: PinIcon;
  categories: CategoryValues[];
  /** Holds at most one picture. */
  cover: MediaItem[];
  isPublished: boolean;
  revision: number;
}

export function createBlankCategory(): CategoryValues {
  return { key: null, name: toTranslatedText(), isSensitive: false, placeCount: 0 };
}

export function createBlankTopic(color: string): TopicValues {
  return {
    title: toTranslatedText(),
    shortTitle: toTranslatedText(),
    intro: toTranslatedText(),
    periodStart: '',
    periodEnd: '',
    color,
    icon: 'book',
    categories: [createBlankCategory()],
    cover: [],
    isPublished: false,
    revision: 0,
  };
}

export function toTopicValues(topic: AdminTopic): TopicValues {
  return {
    title: toTranslatedText(topic.title),
    shortTitle: toTranslatedText(topic.shortTitle),
    intro: toTranslatedText(topic.intro),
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
    revision: topic.revision,
  };
}

export function toTopicInput(
  values: TopicValues,
): Omit<Schemas['AdminTopicInput'], 'cover' | 'mutationId'> {
  return {
    title: toTranslations(values.title),
    shortTitle: toTranslations(values.shortTitle),
    intro: toTranslations(values.intro),
    periodStart: parseOptionalYear(values.periodStart),
    periodEnd: parseOptionalYear(values.periodEnd),
    color: values.color,
    icon: values.icon,
    categories: values.categories.map(({ key, name, isSensitive }) => ({
      key,
      name: toTranslations(name),
      isSensitive,
    })),
    status: values.isPublished ? 'published' : 'draft',
    revision: values.revision,
  };
}
