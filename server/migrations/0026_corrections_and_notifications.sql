-- Open corrections. Marking one as done deletes it, and with it the address.
CREATE TABLE corrections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sort_index bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 2000),
  email text,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- A retry after a lost response stores no second row.
CREATE UNIQUE INDEX corrections_content_index
ON corrections (place_id, md5(text), coalesce(email, ''));

-- The latest decision on a proposal, and whether its creator has been told.
CREATE TABLE proposal_decisions (
  place_id uuid PRIMARY KEY REFERENCES places ON DELETE CASCADE,
  is_seen boolean NOT NULL DEFAULT false,
  is_mailed boolean NOT NULL DEFAULT false
);

ALTER TABLE users
  ADD is_digest_enabled boolean NOT NULL DEFAULT true,
  ADD digest_sent_on date;

-- The row counts of an import.
ALTER TABLE changes ADD import_counts jsonb;
