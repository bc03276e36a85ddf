-- The editors' list pages through all places by title, in either language.
CREATE INDEX place_search_order_de_index
ON place_search ((coalesce(title_key_de, title_key_en) COLLATE "C"), place_id);
CREATE INDEX place_search_order_en_index
ON place_search ((coalesce(title_key_en, title_key_de) COLLATE "C"), place_id);

-- It also finds an imported ID in any topic.
CREATE INDEX places_external_id_index ON places (external_id) WHERE external_id IS NOT NULL;

CREATE INDEX places_unpublished_index ON places (status) WHERE status IN ('archived', 'rejected');
