CREATE TABLE historical_maps (
  id uuid PRIMARY KEY,
  external_id text NOT NULL UNIQUE CHECK (char_length(external_id) BETWEEN 1 AND 200),
  title_de text CHECK (char_length(title_de) BETWEEN 3 AND 120),
  title_en text CHECK (char_length(title_en) BETWEEN 3 AND 120),
  year integer NOT NULL,
  credit text NOT NULL CHECK (char_length(credit) BETWEEN 1 AND 500),
  is_hidden boolean NOT NULL DEFAULT false,
  -- West, south, east and north.
  bounds double precision[] NOT NULL
    CHECK (cardinality(bounds) = 4 AND bounds[1] < bounds[3] AND bounds[2] < bounds[4]),
  min_zoom integer NOT NULL,
  max_zoom integer NOT NULL CHECK (max_zoom >= min_zoom),
  -- A digest of the scan, bounds and control points. It names the tiles' directory and URL.
  tile_version text NOT NULL CHECK (tile_version ~ '^[0-9a-f]+$'),
  revision integer NOT NULL DEFAULT 1,
  last_mutation_id uuid,
  -- The titles, year and credit of the last import. An import keeps a value that differs from them.
  imported_description jsonb NOT NULL
);

CREATE VIEW published_historical_maps AS SELECT * FROM historical_maps WHERE NOT is_hidden;

CREATE CONSTRAINT TRIGGER historical_maps_content_version
AFTER INSERT OR UPDATE OR DELETE ON historical_maps
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION advance_content_version();
