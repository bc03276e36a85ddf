CREATE EXTENSION IF NOT EXISTS unaccent;

-- Lowercase words between single spaces. Römer, Roemer and Romer all become `romer`.
CREATE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE sql STABLE STRICT PARALLEL SAFE
RETURN btrim(regexp_replace(
  replace(replace(replace(
    lower(unaccent('unaccent', normalize(input, NFC))), 'ae', 'a'), 'oe', 'o'), 'ue', 'u'),
  -- Each match costs time, so the pattern passes over a single space.
  '[^[:alnum:]]{2,}|[^[:alnum:] ]', ' ', 'g'
));

-- Equal for all spellings of one name, such as Berliner Str. and Berlinerstraße.
CREATE FUNCTION to_search_key(input text) RETURNS text
LANGUAGE sql STABLE STRICT PARALLEL SAFE
RETURN replace(replace(normalize_search_text(input), 'strasse', 'str'), ' ', '');

-- The imported OpenStreetMap extract. `version` names its directory under `streets/` in the storage
-- directory, so one commit switches the tables and the routing graph of every server instance.
CREATE TABLE street_import (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  version text NOT NULL CHECK (version ~ '^[0-9a-f]+$')
);

-- Streets that share a name but lie apart have one row each.
CREATE TABLE streets (
  id integer PRIMARY KEY,
  name text NOT NULL,
  name_key text NOT NULL,
  locality text,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
  address_count integer NOT NULL CHECK (address_count >= 0),
  name_vector tsvector NOT NULL
);

CREATE INDEX streets_name_key_index ON streets (name_key);

CREATE TABLE addresses (
  street_id integer NOT NULL REFERENCES streets,
  house_number text NOT NULL,
  -- `house_number` in lowercase without spaces, and the single numbers that it covers.
  house_number_key text NOT NULL,
  covered_numbers text[] NOT NULL,
  postcode text,
  city text,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
  PRIMARY KEY (street_id, house_number_key)
);

-- New streets make every route stale. Marking that in the same transaction means that the routes
-- are recomputed even if the import ends right after its commit.
CREATE FUNCTION mark_tour_routes_stale() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE tours SET route_input_hash = NULL;
  RETURN NULL;
END;
$$;

CREATE TRIGGER street_import_tour_routes AFTER INSERT OR UPDATE ON street_import
FOR EACH ROW EXECUTE FUNCTION mark_tour_routes_stale();
