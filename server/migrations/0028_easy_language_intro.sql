ALTER TABLE topics
  ADD easy_language_intro text CHECK (char_length(easy_language_intro) BETWEEN 1 AND 20000);

CREATE OR REPLACE VIEW published_topics AS SELECT * FROM topics WHERE status = 'published';
