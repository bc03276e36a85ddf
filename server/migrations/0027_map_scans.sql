-- A map that an editor uploaded has no import to compare with.
ALTER TABLE historical_maps
  ALTER external_id DROP NOT NULL,
  ALTER imported_description DROP NOT NULL,
  ADD credit_en text CHECK (char_length(credit_en) BETWEEN 1 AND 500);

CREATE OR REPLACE VIEW published_historical_maps AS
SELECT * FROM historical_maps WHERE NOT is_hidden;

-- An uploaded scan and its alignment. Publishing it creates the historical map with the same id.
CREATE TABLE map_scans (
  id uuid PRIMARY KEY,
  file_name text NOT NULL CHECK (char_length(file_name) BETWEEN 1 AND 255),
  width integer NOT NULL,
  height integer NOT NULL,
  -- Random, and part of the URL of the reduced image.
  image_key text NOT NULL,
  control_points jsonb NOT NULL DEFAULT '[]',
  problem jsonb,
  is_alignment_published boolean NOT NULL DEFAULT false,
  -- The tile set for the current control points. Its random version is part of the tiles' URL.
  preview jsonb,
  preview_status text CHECK (preview_status IN ('rendering', 'ready', 'failed')),
  preview_progress real NOT NULL DEFAULT 0,
  -- The instance that renders the preview keeps extending this. After it, any instance starts over.
  render_lease_expires_at timestamptz,
  render_attempt_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((preview IS NULL) = (preview_status IS NULL))
);
