-- A deleted account's token hashes stay until they expire, so that a 401 can name the deletion.
ALTER TABLE sessions
  ALTER COLUMN user_id DROP NOT NULL,
  DROP CONSTRAINT sessions_user_id_fkey,
  ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES users ON DELETE SET NULL;
