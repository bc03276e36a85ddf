-- The latest one-time code per address and purpose. Anyone can ask for a code for any address,
-- so the table holds only a hash of the address.
CREATE TABLE email_codes (
  email_hash bytea NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('sign_in', 'deletion')),
  salt bytea NOT NULL,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (email_hash, purpose)
);
