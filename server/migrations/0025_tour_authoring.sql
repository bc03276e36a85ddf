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

-- Open reports. They are anonymous, and an editor's decision deletes them.
CREATE TABLE tour_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tour_id uuid NOT NULL REFERENCES tours ON DELETE CASCADE,
  category text NOT NULL CHECK (category IN ('offensive', 'inaccurate', 'personal_data', 'other')),
  comment text CHECK (char_length(comment) BETWEEN 1 AND 2000),
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);

CREATE INDEX tour_reports_tour_id_index ON tour_reports (tour_id, created_at);
