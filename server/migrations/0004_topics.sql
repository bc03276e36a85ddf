CREATE TABLE topics (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  key text NOT NULL UNIQUE CHECK (key ~ '^[a-z0-9]+(-[a-z0-9]+)*$'),
  title_de text CHECK (char_length(title_de) BETWEEN 3 AND 120),
  title_en text CHECK (char_length(title_en) BETWEEN 3 AND 120),
  short_title_de text CHECK (char_length(short_title_de) BETWEEN 1 AND 30),
  short_title_en text CHECK (char_length(short_title_en) BETWEEN 1 AND 30),
  intro_de text CHECK (char_length(intro_de) BETWEEN 1 AND 20000),
  intro_en text CHECK (char_length(intro_en) BETWEEN 1 AND 20000),
  color text NOT NULL CHECK (color ~ '^#[0-9A-Fa-f]{6}$'),
  icon text NOT NULL,
  period_start integer,
  period_end integer,
  cover_media_id uuid REFERENCES media,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'published')),
  sort_index integer NOT NULL DEFAULT 0,
  revision integer NOT NULL DEFAULT 1,
  last_mutation_id uuid,
  -- A digest of the entry in topics.json, and the revision that its import produced.
  import_hash text,
  imported_revision integer,
  updated_at timestamptz NOT NULL DEFAULT now(),
  CHECK (coalesce(title_de, title_en) IS NOT NULL),
  CHECK (period_end >= period_start)
);

CREATE TABLE categories (
  topic_id uuid NOT NULL REFERENCES topics ON DELETE CASCADE,
  key text NOT NULL CHECK (key ~ '^[a-z0-9]+(-[a-z0-9]+)*$'),
  name_de text CHECK (char_length(name_de) BETWEEN 1 AND 120),
  name_en text CHECK (char_length(name_en) BETWEEN 1 AND 120),
  is_sensitive boolean NOT NULL DEFAULT false,
  sort_index integer NOT NULL DEFAULT 0,
  PRIMARY KEY (topic_id, key),
  CHECK (coalesce(name_de, name_en) IS NOT NULL)
);

CREATE VIEW published_topics AS SELECT * FROM topics WHERE status = 'published';

CREATE CONSTRAINT TRIGGER topics_content_version AFTER INSERT OR UPDATE OR DELETE ON topics
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION advance_content_version();

CREATE CONSTRAINT TRIGGER categories_content_version AFTER INSERT OR UPDATE OR DELETE ON categories
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION advance_content_version();
