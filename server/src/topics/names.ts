import type { Queryable } from '../database/queries.js';
import { ApiError } from '../http/errors.js';
import { languageSchema } from '../http/language.js';
import { listAdminTopics } from './adminQueries.js';
import type { TopicInput } from './input.js';

type Translations = { de: string | null; en: string | null };
type NamedTopic = Pick<TopicInput, 'title' | 'shortTitle'> & {
  categories: { name: Translations }[];
};

/** One key for each language in which visitors read the name, whatever its case and spacing. */
function listNameKeys(name: Translations): string[] {
  return languageSchema.options.flatMap((language) => {
    const text = name[language] ?? name.de ?? name.en;
    return text ? `${language}: ${text.normalize().toLowerCase().replace(/\s+/g, ' ')}` : [];
  });
}

const listTopicKeys = ({ title, shortTitle }: NamedTopic) =>
  [title, shortTitle].flatMap(listNameKeys);

const listRepeatedCategoryKeys = ({ categories }: NamedTopic) =>
  categories
    .flatMap(({ name }) => listNameKeys(name))
    .filter((key, index, keys) => keys.indexOf(key) < index);

function assertNoNewKey(field: string, repeatedKeys: string[], storedKeys: string[]): void {
  const key = repeatedKeys.find((candidate) => !storedKeys.includes(candidate));
  if (!key) return;
  const message = `expected a unique name, but "${key}" is in use`;
  throw new ApiError('name_taken', `${field}: ${message}`, { fields: [{ field, message }] });
}

/** A repeated name that is already stored does not block a save. */
export async function assertUniqueNames(
  transaction: Queryable,
  topic: NamedTopic & { id: string },
): Promise<void> {
  const topics = await listAdminTopics(transaction);
  const stored = topics.filter(({ id }) => id === topic.id);
  const otherKeys = topics.filter(({ id }) => id !== topic.id).flatMap(listTopicKeys);
  const takenKeys = listTopicKeys(topic).filter((key) => otherKeys.includes(key));
  assertNoNewKey('title', takenKeys, stored.flatMap(listTopicKeys));
  assertNoNewKey(
    'categories',
    listRepeatedCategoryKeys(topic),
    stored.flatMap(listRepeatedCategoryKeys),
  );
}
