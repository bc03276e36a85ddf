-- Open reports. They are anonymous, and an editor's decision deletes them.
CREATE TABLE tour_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tour_id uuid NOT NULL REFERENCES tours ON DELETE CASCADE,
  category text NOT NULL CHECK (category IN ('offensive', 'inaccurate', 'personal_data', 'other')),
  comment text CHECK (char_length(comment) BETWEEN 1 AND 2000),
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);

CREATE INDEX tour_reports_tour_id_index ON tour_reports (tour_id, created_at);
