ALTER INDEX search_words_typo_index SET (fastupdate = on);

-- Entries reach these indexes through pending lists, which every search has to scan. A merge is not
-- transactional, so any connection can do it for the entries of an open transaction.
CREATE FUNCTION merge_search_indexes() RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM gin_clean_pending_list('place_search_name_index'),
    gin_clean_pending_list('place_search_title_key_index'),
    gin_clean_pending_list('place_text_search_index'),
    gin_clean_pending_list('search_words_typo_index');
END;
$$;

CREATE OR REPLACE FUNCTION merge_place_search_indexes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF current_setting('stadtspur.search_indexes_merged', true) IS DISTINCT FROM 'on' THEN
    PERFORM set_config('stadtspur.search_indexes_merged', 'on', true), merge_search_indexes();
  END IF;
  RETURN NULL;
END;
$$;

-- Only the triggers of places write these tables, so a foreign key's check of each row finds nothing.
ALTER TABLE place_search DROP CONSTRAINT place_search_place_id_fkey;
ALTER TABLE place_text_search DROP CONSTRAINT place_text_search_place_id_fkey;

CREATE FUNCTION unindex_deleted_place() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM place_search WHERE place_id = OLD.id;
  DELETE FROM place_text_search WHERE place_id = OLD.id;
  RETURN NULL;
END;
$$;

CREATE TRIGGER places_search_delete AFTER DELETE ON places
FOR EACH ROW EXECUTE FUNCTION unindex_deleted_place();
