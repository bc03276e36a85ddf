-- A publishing ban unlists all tours of the account.
UPDATE tours SET is_listed = false, revision = revision + 1
WHERE is_listed AND owner_id IN (SELECT id FROM users WHERE is_publishing_barred);
