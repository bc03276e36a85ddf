-- Every code ever issued. Rows outlive their tours, so that no code is reused.
CREATE TABLE tour_codes (code text PRIMARY KEY CHECK (code ~ '^[A-Z0-9]{6}$'));

CREATE TABLE tours (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  curated boolean NOT NULL,
  owner_id uuid REFERENCES users ON DELETE CASCADE,
  topic_id uuid REFERENCES topics,
  title text NOT NULL CHECK (char_length(title) BETWEEN 3 AND 120),
  description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 20000),
  language text NOT NULL CHECK (language IN ('de', 'en')),
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'published')),
  is_listed boolean NOT NULL DEFAULT false,
  code text UNIQUE REFERENCES tour_codes,
  -- Set while an editor has taken the tour down.
  takedown_reason text CHECK (char_length(takedown_reason) BETWEEN 1 AND 2000),
  distance_m integer NOT NULL DEFAULT 0 CHECK (distance_m >= 0),
  duration_min integer NOT NULL DEFAULT 0 CHECK (duration_min >= 0),
  polyline jsonb NOT NULL DEFAULT '[]',
  -- The `tour_route_inputs.input_hash` for which the route was computed.
  route_input_hash text,
  revision integer NOT NULL DEFAULT 1,
  last_mutation_id uuid,
  -- The entry's key in tours.json, its digest, and the revision that its import produced.
  import_key text UNIQUE,
  import_hash text,
  imported_revision integer,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  -- The order of the tour list, and its page cursor: curated tours from the oldest, and then
  -- educators' tours from the newest.
  sort_key text COLLATE "C" NOT NULL GENERATED ALWAYS AS (
    CASE WHEN curated
      THEN '0-' || (extract(epoch FROM created_at AT TIME ZONE 'UTC') * 1e6)::bigint::text
      ELSE '1-' || (9e15 - extract(epoch FROM created_at AT TIME ZONE 'UTC') * 1e6)::bigint::text
    END || '-' || replace(id::text, '-', '')
  ) STORED,
  -- A curated tour belongs to the museum, and so outlives its editor's account.
  CHECK (curated = (owner_id IS NULL)),
  CHECK (NOT curated OR code IS NULL)
);

CREATE INDEX tours_owner_id_index ON tours (owner_id);
CREATE INDEX tours_sort_key_index ON tours (sort_key) WHERE curated OR is_listed;

CREATE TABLE tour_stops (
  tour_id uuid NOT NULL REFERENCES tours ON DELETE CASCADE,
  id uuid NOT NULL,
  place_id uuid NOT NULL REFERENCES places,
  sort_index integer NOT NULL,
  note text CHECK (char_length(note) BETWEEN 1 AND 2000),
  audio_media_id uuid REFERENCES media,
  transcript text CHECK (char_length(transcript) BETWEEN 1 AND 20000),
  -- The stop's point on the route, and the leg that leads to it from the previous stop.
  route_lat double precision,
  route_lon double precision,
  polyline_index integer NOT NULL DEFAULT 0 CHECK (polyline_index >= 0),
  leg_distance_m integer NOT NULL DEFAULT 0 CHECK (leg_distance_m >= 0),
  is_straight_leg boolean NOT NULL DEFAULT false,
  PRIMARY KEY (tour_id, id),
  UNIQUE (tour_id, sort_index)
);

CREATE INDEX tour_stops_place_id_index ON tour_stops (place_id);
CREATE INDEX tour_stops_audio_media_id_index ON tour_stops (audio_media_id);

-- The stops whose place is published, whatever the status of their tour.
CREATE VIEW visible_tour_stops AS
SELECT tour_stops.*, published_places.lat, published_places.lon
FROM tour_stops JOIN published_places ON published_places.id = tour_stops.place_id;

CREATE VIEW published_tours AS
SELECT tours.* FROM tours
WHERE status = 'published'
  AND takedown_reason IS NULL
  AND (topic_id IS NULL OR topic_id IN (SELECT id FROM published_topics))
  AND EXISTS (SELECT FROM visible_tour_stops WHERE tour_id = tours.id);

-- A tour's route is stale while its `route_input_hash` differs from `input_hash`.
CREATE VIEW tour_route_inputs AS
SELECT
  tours.id AS tour_id,
  tours.route_input_hash,
  md5(stops.list::text) AS input_hash,
  stops.list AS stops
FROM tours, LATERAL (
  SELECT coalesce(
    jsonb_agg(jsonb_build_object('id', id, 'lat', lat, 'lon', lon) ORDER BY sort_index), '[]'
  ) AS list
  FROM visible_tour_stops WHERE tour_id = tours.id
) AS stops;

-- Cached responses mention curated tours only. Every write to a tour's stops also updates its row.
CREATE CONSTRAINT TRIGGER tours_written_content_version AFTER INSERT OR UPDATE ON tours
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.curated)
EXECUTE FUNCTION advance_content_version();

CREATE CONSTRAINT TRIGGER tours_deleted_content_version AFTER DELETE ON tours
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW WHEN (OLD.curated)
EXECUTE FUNCTION advance_content_version();

-- Clients choose tour IDs. A deleted tour's ID stays taken, so that neither a delayed retry nor
-- another account can put a tour behind its links and downloads.
CREATE TABLE deleted_tours (id uuid PRIMARY KEY);

CREATE FUNCTION record_deleted_tour() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO deleted_tours (id) VALUES (OLD.id) ON CONFLICT DO NOTHING;
  RETURN NULL;
END;
$$;

CREATE TRIGGER tours_deleted_id AFTER DELETE ON tours
FOR EACH ROW EXECUTE FUNCTION record_deleted_tour();
