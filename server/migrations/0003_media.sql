CREATE TABLE media (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('image', 'video', 'audio')),
  file_name text NOT NULL UNIQUE,
  thumbnail_file_name text UNIQUE,
  -- The size of the file and its thumbnail together.
  byte_count integer NOT NULL CHECK (byte_count > 0),
  width integer CHECK (width > 0),
  height integer CHECK (height > 0),
  duration_sec integer CHECK (duration_sec >= 0),
  caption_de text CHECK (char_length(caption_de) BETWEEN 1 AND 500),
  caption_en text CHECK (char_length(caption_en) BETWEEN 1 AND 500),
  credit text CHECK (char_length(credit) BETWEEN 1 AND 500),
  year integer,
  -- A digest of an imported file and its description, by which a later import finds the row.
  import_hash text UNIQUE,
  uploaded_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (kind <> 'image' OR num_nulls(thumbnail_file_name, width, height) = 0),
  CHECK (kind <> 'audio' OR duration_sec IS NOT NULL)
);

CREATE INDEX media_uploaded_by_index ON media (uploaded_by);

-- A new row is not public until it is attached, so inserts leave the version alone.
CREATE CONSTRAINT TRIGGER media_content_version AFTER UPDATE ON media
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION advance_content_version();

CREATE FUNCTION format_media_url(file_name text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN '/media/' || file_name;

-- The API's Media object, which topics, places and tours all embed. Null for a null row.
CREATE FUNCTION build_media_json(item media, requested_language text) RETURNS json
LANGUAGE sql STABLE PARALLEL SAFE
RETURN CASE WHEN item.id IS NOT NULL THEN json_build_object(
  'id', item.id,
  'kind', item.kind,
  'url', format_media_url(item.file_name),
  'thumbnailUrl', format_media_url(item.thumbnail_file_name),
  'caption', localize(item.caption_de, item.caption_en, requested_language),
  'credit', item.credit,
  'year', item.year,
  'durationSec', item.duration_sec,
  'width', item.width,
  'height', item.height
) END;
