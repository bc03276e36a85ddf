import { queryRows, type Queryable } from '../database/queries.js';
import type { Language } from '../http/language.js';
import { renderPinMarkers, renderTopicMarkers } from '../markers/topicMarkers.js';
import type { Topic } from './schemas.js';

async function addMarkers(topic: Omit<Topic, 'markers'>): Promise<Topic> {
  const categories = await Promise.all(
    topic.categories.map(async (category) => ({
      ...category,
      markers:
        category.icon && (await renderPinMarkers({ color: topic.color, icon: category.icon })),
    })),
  );
  return { ...topic, categories, markers: await renderTopicMarkers(topic) };
}

export async function listPublishedTopics(
  database: Queryable,
  language: Language,
): Promise<Topic[]> {
  const topics = await queryRows<Omit<Topic, 'markers'>>(
    database,
    `SELECT
       topic.id, topic.key,
       localize(title_de, title_en, $1) AS title,
       localize(coalesce(short_title_de, title_de), coalesce(short_title_en, title_en), $1)
         AS "shortTitle",
       coalesce(localize(intro_de, intro_en, $1), '') AS intro,
       easy_language_intro AS "easyLanguageIntro",
       coalesce(get_text_language(intro_de, intro_en, $1), get_text_language(title_de, title_en, $1))
         AS "contentLanguage",
       color, icon, period_start AS "periodStart", period_end AS "periodEnd",
       (SELECT build_media_json(media, $1) FROM media WHERE id = topic.cover_media_id) AS cover,
       array(
         SELECT json_strip_nulls(json_build_object(
           'key', key, 'name', localize(name_de, name_en, $1), 'isSensitive', is_sensitive,
           'icon', categories.icon))
         FROM categories WHERE topic_id = topic.id ORDER BY sort_index, key
       ) AS categories,
       (SELECT count(*) FROM published_places WHERE topic_id = topic.id) AS "placeCount",
       coalesce((
         SELECT count(*) FROM published_tours WHERE curated AND topic_id = topic.id
         GROUP BY language ORDER BY count(*) DESC LIMIT 1
       ), 0) AS "tourCount"
     FROM published_topics AS topic
     ORDER BY sort_index, key`,
    [language],
  );
  return Promise.all(topics.map(addMarkers));
}
