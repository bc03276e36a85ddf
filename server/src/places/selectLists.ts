// These select lists expect a row called `place`, and the language as $1.

// 200 words of 6.5 bytes. Unlike a word count, octet_length needs no access to the text.
const BYTES_PER_READING_MINUTE = 1300;

export const LIST_ITEM_COLUMNS = `
  place.id, place.topic_id AS "topicId", place.category,
  localize(place.title_de, place.title_en, $1) AS title,
  place.address, place.lat, place.lon,
  place.period_start AS "periodStart", place.period_end AS "periodEnd", place.kind,
  left(place.birth_date, 4)::integer AS "birthYear",
  left(place.death_date, 4)::integer AS "deathYear"`;

export const THUMBNAIL_COLUMN = `
  (SELECT format_media_url(thumbnail_file_name) FROM place_covers WHERE place_id = place.id)
    AS "thumbnailUrl"`;

/** Also expects a row called `counts`, with MEDIA_COUNT_COLUMNS or nulls. */
export const FEATURES_COLUMN = `
  CASE WHEN num_nonnulls(place.body_de, place.body_en, place.easy_language_body) > 0
    OR counts.media_count > 0
  THEN json_build_object(
    'readingTimeMin', ceil(
      octet_length(localize(place.body_de, place.body_en, $1)) / ${BYTES_PER_READING_MINUTE}.0),
    'imageCount', coalesce(counts.image_count, 0),
    'hasAudio', coalesce(counts.audio_count, 0) > 0,
    'hasVideo', coalesce(counts.video_count, 0) > 0,
    'hasEasyLanguage', place.easy_language_body IS NOT NULL)
  END AS features`;

/** Aggregates rows called `media`. */
export const MEDIA_COUNT_COLUMNS = `
  count(*) AS media_count,
  count(*) FILTER (WHERE media.kind = 'image') AS image_count,
  count(*) FILTER (WHERE media.kind = 'audio') AS audio_count,
  count(*) FILTER (WHERE media.kind = 'video') AS video_count`;
