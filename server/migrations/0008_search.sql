CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- The word, and the word without each of its letters. Two words that differ by one missing, extra,
-- wrong or swapped letter share a variant. The `~` keeps variants out of prefix matches.
CREATE FUNCTION list_typo_variants(word text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
  variants text[] := ARRAY['~' || word];
BEGIN
  IF length(word) BETWEEN 3 AND 30 AND word !~ '\d' THEN
    FOR letter_index IN 1..length(word) LOOP
      variants := variants || ('~' || overlay(word PLACING '' FROM letter_index FOR 1));
    END LOOP;
  END IF;
  RETURN variants;
END;
$$;

-- The words by which a name is found, with their typo variants. Street names are spelled both
-- joined and apart, so this adds the parts of a compound such as Fischerfeldstraße, and each pair
-- of neighbours as one word. A mistyped pair is left to the trigram indexes.
CREATE FUNCTION to_name_vector(name text) RETURNS tsvector
LANGUAGE plpgsql STABLE PARALLEL SAFE AS $$
DECLARE
  words text[] := string_to_array(
    regexp_replace(normalize_search_text(coalesce(name, '')), 'str\M', 'strasse', 'g'), ' '
  );
  lexemes text[] := '{}';
  word text;
BEGIN
  FOR word_index IN 1..cardinality(words) LOOP
    lexemes := lexemes || (words[word_index] || words[word_index + 1]);
    FOREACH word IN ARRAY words[word_index]
      || regexp_match(words[word_index], '^(.{3,}?)((?:land)?strasse|gasse|platz|allee|anlage|weg)$')
    LOOP
      lexemes := lexemes || word || list_typo_variants(word);
    END LOOP;
  END LOOP;
  RETURN array_to_tsvector(array_remove(lexemes, NULL));
END;
$$;

-- Requires every word of `input`: as a `word`, as a `prefix`, or as a prefix or with a `typo`.
-- Normalised words hold letters and digits only, so they need no escaping.
CREATE FUNCTION to_name_query(input text, match_mode text) RETURNS tsquery
LANGUAGE plpgsql STABLE STRICT PARALLEL SAFE AS $$
DECLARE
  terms text[] := '{}';
  word text;
  suffix text;
BEGIN
  FOREACH word IN ARRAY string_to_array(normalize_search_text(input), ' ') LOOP
    -- A long word may be both mistyped and unfinished. A short one would then match too much.
    suffix := CASE WHEN length(word) >= 7 THEN ':*' ELSE '' END;
    terms := terms || CASE
      WHEN match_mode = 'word' THEN word
      WHEN match_mode = 'prefix' THEN word || ':*'
      -- Most addresses hold this word, so each of its variants would read most of the index.
      WHEN word = 'strasse' THEN word
      ELSE
        format('(%s:* | %s%s)', word, array_to_string(list_typo_variants(word), suffix || ' | '), suffix)
    END;
  END LOOP;
  RETURN nullif(array_to_string(terms, ' & '), '')::tsquery;
END;
$$;

-- Holds every place, whatever its status. Searches join it to published_places.
CREATE TABLE place_search (
  place_id uuid PRIMARY KEY REFERENCES places ON DELETE CASCADE,
  title_key_de text,
  title_key_en text,
  -- The titles alone, and the titles together with the address.
  title_vector tsvector NOT NULL,
  name_vector tsvector NOT NULL
);

-- Apart from place_search, so that the rows which most searches read stay small.
CREATE TABLE place_text_search (
  place_id uuid PRIMARY KEY REFERENCES places ON DELETE CASCADE,
  text_vector tsvector NOT NULL
);

CREATE INDEX place_search_name_index ON place_search USING gin (name_vector);
CREATE INDEX place_search_title_key_index ON place_search
USING gin (title_key_de gin_trgm_ops, title_key_en gin_trgm_ops);
-- The editors' list pages through all places by title, in either language.
CREATE INDEX place_search_order_de_index
ON place_search ((coalesce(title_key_de, title_key_en) COLLATE "C"), place_id);
CREATE INDEX place_search_order_en_index
ON place_search ((coalesce(title_key_en, title_key_de) COLLATE "C"), place_id);
CREATE INDEX place_text_search_index ON place_text_search USING gin (text_vector);

-- With fastupdate, every search after an import would scan a list of pending entries.
CREATE INDEX streets_name_vector_index ON streets USING gin (name_vector) WITH (fastupdate = off);
CREATE INDEX streets_name_key_trigram_index ON streets USING gin (name_key gin_trgm_ops)
WITH (fastupdate = off);

CREATE FUNCTION index_place() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  title_vector tsvector :=
    to_name_vector(concat_ws(' ', NEW.title_de, nullif(NEW.title_en, NEW.title_de)));
BEGIN
  IF TG_OP = 'UPDATE' THEN
    DELETE FROM place_search WHERE place_id = NEW.id;
    DELETE FROM place_text_search WHERE place_id = NEW.id;
  END IF;
  INSERT INTO place_search VALUES (
    NEW.id,
    to_search_key(NEW.title_de),
    to_search_key(NEW.title_en),
    title_vector,
    title_vector || to_name_vector(NEW.address)
  );
  INSERT INTO place_text_search VALUES (
    NEW.id,
    to_tsvector('german', normalize_search_text(concat_ws(' ', NEW.title_de, NEW.summary_de, NEW.body_de)))
      || to_tsvector('english', normalize_search_text(concat_ws(' ', NEW.title_en, NEW.summary_en, NEW.body_en)))
  );
  RETURN NULL;
END;
$$;

CREATE TRIGGER places_search_index
AFTER INSERT OR UPDATE OF title_de, title_en, summary_de, summary_en, body_de, body_en, address
ON places FOR EACH ROW EXECUTE FUNCTION index_place();

-- Inserting through the pending lists halves the time of an import. Merging them once, at the
-- commit, spares later searches from scanning them.
CREATE FUNCTION merge_place_search_indexes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF current_setting('stadtspur.search_indexes_merged', true) IS DISTINCT FROM 'on' THEN
    PERFORM set_config('stadtspur.search_indexes_merged', 'on', true),
      gin_clean_pending_list('place_search_name_index'),
      gin_clean_pending_list('place_search_title_key_index'),
      gin_clean_pending_list('place_text_search_index');
  END IF;
  RETURN NULL;
END;
$$;

CREATE CONSTRAINT TRIGGER places_search_merge AFTER INSERT OR UPDATE ON places
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION merge_place_search_indexes();
