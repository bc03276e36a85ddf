-- One row whose value changes with every commit that alters public content. It keys the
-- response cache and the ETags of every server instance.
CREATE TABLE content_version (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  version uuid NOT NULL DEFAULT gen_random_uuid()
);

INSERT INTO content_version DEFAULT VALUES;

-- Attach as a deferred constraint trigger: the row is then locked only during the commit, so a
-- long import blocks no other writer. The transaction-local setting limits it to one update.
CREATE FUNCTION advance_content_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF current_setting('stadtspur.content_version_advanced', true) IS DISTINCT FROM 'on' THEN
    PERFORM set_config('stadtspur.content_version_advanced', 'on', true);
    UPDATE content_version SET version = gen_random_uuid();
  END IF;
  RETURN NULL;
END;
$$;

-- Returns the text in the requested language, or else in the other one.
CREATE FUNCTION localize(text_de text, text_en text, requested_language text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE requested_language
  WHEN 'de' THEN coalesce(text_de, text_en)
  ELSE coalesce(text_en, text_de)
END;

-- Returns the language of the text that `localize` picks, or null when there is no text.
CREATE FUNCTION get_text_language(text_de text, text_en text, requested_language text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN localize(
  CASE WHEN text_de IS NOT NULL THEN 'de' END,
  CASE WHEN text_en IS NOT NULL THEN 'en' END,
  requested_language
);
