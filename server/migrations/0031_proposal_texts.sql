-- The texts in submitted_language are the contributor's. Summaries and translations are the editors'.
ALTER TABLE places
  ADD COLUMN submitted_language text NOT NULL DEFAULT 'de' CHECK (submitted_language IN ('de', 'en')),
  -- The revision that the latest submission produced. A higher `revision` means an editor's change.
  ADD COLUMN submitted_revision integer;
