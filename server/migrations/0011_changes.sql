-- Who changed what. Names and titles are joined on read, so that a row holds no personal data
-- once account deletion has cleared its two IDs.
CREATE TABLE changes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  action text NOT NULL,
  subject_type text NOT NULL,
  subject_id uuid,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX changes_actor_id_index ON changes (actor_id);
CREATE INDEX changes_subject_id_index ON changes (subject_id);
