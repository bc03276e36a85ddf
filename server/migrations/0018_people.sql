-- Dates are YYYY, YYYY-MM or YYYY-MM-DD, since sources often lack the day or the month.
ALTER TABLE places
  ADD kind text NOT NULL DEFAULT 'site' CHECK (kind IN ('site', 'person')),
  ADD birth_name text CHECK (char_length(birth_name) BETWEEN 1 AND 120),
  ADD birth_date text CHECK (birth_date ~ '^\d{4}(-\d\d){0,2}$'),
  ADD death_date text CHECK (death_date ~ '^\d{4}(-\d\d){0,2}$'),
  ADD fate_de text CHECK (char_length(fate_de) BETWEEN 1 AND 500),
  ADD fate_en text CHECK (char_length(fate_en) BETWEEN 1 AND 500),
  ADD inscription text CHECK (char_length(inscription) BETWEEN 1 AND 2000),
  ADD easy_language_body text CHECK (char_length(easy_language_body) BETWEEN 1 AND 20000),
  ADD credit_en text CHECK (char_length(credit_en) BETWEEN 1 AND 500),
  ADD CHECK (
    kind = 'person' OR num_nonnulls(birth_name, birth_date, death_date, fate_de, fate_en) = 0);

-- A view keeps the columns that `*` stood for when it was defined.
CREATE OR REPLACE VIEW published_places AS
SELECT places.* FROM places
WHERE status = 'published' AND topic_id IN (SELECT id FROM published_topics);

-- Without a date of death, a person born less than 110 years ago may be alive, so only the year
-- is public. Public queries read birth_date through this function, or its first four characters.
CREATE FUNCTION get_public_birth_date(birth_date text, death_date text) RETURNS text
LANGUAGE sql STABLE PARALLEL SAFE
RETURN CASE
  WHEN death_date IS NULL AND birth_date COLLATE "C" >= left(
    to_char(current_date - interval '110 years' + interval '1 day', 'YYYY-MM-DD'),
    length(birth_date))
  THEN left(birth_date, 4)
  ELSE birth_date
END;

-- Public content depends on current_date, so the version also advances once a day.
ALTER TABLE content_version ADD renewed_on date NOT NULL DEFAULT current_date;

-- A then-and-now pair exists while both roles are attached.
ALTER TABLE place_media
  ADD pair_role text CHECK (pair_role IN ('then', 'now')),
  ADD UNIQUE (place_id, pair_role) DEFERRABLE INITIALLY DEFERRED;

CREATE FUNCTION build_then_and_now_json(requested_place_id uuid) RETURNS json
LANGUAGE sql STABLE PARALLEL SAFE
RETURN (
  SELECT json_build_object('thenMediaId', then_item.media_id, 'nowMediaId', now_item.media_id)
  FROM place_media AS then_item JOIN place_media AS now_item USING (place_id)
  WHERE place_id = requested_place_id AND then_item.pair_role = 'then' AND now_item.pair_role = 'now'
);

ALTER TABLE media
  ADD alt_text_de text CHECK (char_length(alt_text_de) BETWEEN 1 AND 500),
  ADD alt_text_en text CHECK (char_length(alt_text_en) BETWEEN 1 AND 500),
  ADD credit_en text CHECK (char_length(credit_en) BETWEEN 1 AND 500);

CREATE OR REPLACE FUNCTION build_media_json(item media, requested_language text) RETURNS json
LANGUAGE sql STABLE PARALLEL SAFE
RETURN CASE WHEN item.id IS NOT NULL THEN json_build_object(
  'id', item.id,
  'kind', item.kind,
  'url', format_media_url(item.file_name),
  'thumbnailUrl', format_media_url(item.thumbnail_file_name),
  'caption', localize(item.caption_de, item.caption_en, requested_language),
  'altText', localize(item.alt_text_de, item.alt_text_en, requested_language),
  'credit', localize(item.credit, item.credit_en, requested_language),
  'year', item.year,
  'durationSec', item.duration_sec,
  'width', item.width,
  'height', item.height
) END;
