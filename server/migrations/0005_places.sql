-- A proposal is a place with the status `pending` or `rejected`.
CREATE TABLE places (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  topic_id uuid NOT NULL,
  category text NOT NULL,
  external_id text CHECK (char_length(external_id) BETWEEN 1 AND 200),
  title_de text CHECK (char_length(title_de) BETWEEN 3 AND 120),
  title_en text CHECK (char_length(title_en) BETWEEN 3 AND 120),
  summary_de text CHECK (char_length(summary_de) BETWEEN 1 AND 500),
  summary_en text CHECK (char_length(summary_en) BETWEEN 1 AND 500),
  body_de text CHECK (char_length(body_de) BETWEEN 1 AND 20000),
  body_en text CHECK (char_length(body_en) BETWEEN 1 AND 20000),
  address text CHECK (char_length(address) BETWEEN 1 AND 300),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
  -- True when an import derived lat and lon from the address.
  is_geocoded boolean NOT NULL DEFAULT false,
  period_start integer NOT NULL,
  period_end integer,
  credit text CHECK (char_length(credit) BETWEEN 1 AND 500),
  source_url text CHECK (source_url ~* '^https?://' AND char_length(source_url) <= 2000),
  status text NOT NULL CHECK (status IN ('pending', 'published', 'rejected', 'archived')),
  reject_reason text CHECK (char_length(reject_reason) BETWEEN 1 AND 2000),
  created_by uuid REFERENCES users ON DELETE SET NULL,
  revision integer NOT NULL DEFAULT 1,
  last_mutation_id uuid,
  -- The match key as last imported, which outlasts an editor's change of title or position.
  import_key text,
  -- The revision that the last import produced. A higher `revision` means an editor's change.
  imported_revision integer,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  -- The review queue's order. Unlike updated_at, it stays when an editor corrects a proposal.
  -- Millisecond precision lets a page cursor carry it exactly.
  submitted_at timestamptz(3) NOT NULL DEFAULT now(),
  -- The texts in this language are the contributor's. Summaries and translations are the editors'.
  submitted_language text NOT NULL DEFAULT 'de' CHECK (submitted_language IN ('de', 'en')),
  -- The revision that the latest submission produced. A higher `revision` means an editor's change.
  submitted_revision integer,
  FOREIGN KEY (topic_id, category) REFERENCES categories (topic_id, key),
  UNIQUE (topic_id, external_id),
  CHECK (coalesce(title_de, title_en) IS NOT NULL),
  CHECK (period_end >= period_start),
  CHECK (status <> 'rejected' OR reject_reason IS NOT NULL)
);

-- Counts the places of a topic or category without reading their rows.
CREATE INDEX places_category_index ON places (topic_id, category, status);
CREATE INDEX places_created_by_index ON places (created_by) WHERE created_by IS NOT NULL;
CREATE INDEX places_pending_index ON places (submitted_at, id) WHERE status = 'pending';
CREATE INDEX places_unpublished_index ON places (status) WHERE status IN ('archived', 'rejected');
-- Finds an imported ID in any topic.
CREATE INDEX places_external_id_index ON places (external_id) WHERE external_id IS NOT NULL;
-- Finds the published places next to a proposal.
CREATE INDEX places_position_index ON places (lat, lon) WHERE status = 'published';

CREATE TABLE place_media (
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  media_id uuid NOT NULL REFERENCES media,
  sort_index integer NOT NULL,
  -- A later import replaces these rows and keeps the ones that people attached.
  is_imported boolean NOT NULL DEFAULT false,
  PRIMARY KEY (place_id, media_id)
);

CREATE INDEX place_media_media_id_index ON place_media (media_id);

CREATE VIEW published_places AS
SELECT places.* FROM places
WHERE status = 'published' AND topic_id IN (SELECT id FROM published_topics);

CREATE CONSTRAINT TRIGGER places_content_version AFTER INSERT OR UPDATE OR DELETE ON places
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION advance_content_version();

CREATE CONSTRAINT TRIGGER place_media_content_version
AFTER INSERT OR UPDATE OR DELETE ON place_media
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION advance_content_version();

-- The first picture of each place that has one.
CREATE VIEW place_covers AS
SELECT DISTINCT ON (place_media.place_id)
  place_media.place_id, media.file_name, media.thumbnail_file_name
FROM place_media JOIN media ON media.id = place_media.media_id
WHERE media.kind = 'image'
ORDER BY place_media.place_id, place_media.sort_index;
