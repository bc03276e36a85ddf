-- Lowercase words between single spaces. Römer, Roemer and Romer all become `romer`. The ICU
-- collation defines letters and case for every script, whereas the locale C knows ASCII only.
CREATE OR REPLACE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE sql STABLE STRICT PARALLEL SAFE
RETURN btrim(regexp_replace(
  replace(replace(replace(
    lower(unaccent('unaccent', normalize(input, NFC)) COLLATE "und-x-icu"),
    'ae', 'a'), 'oe', 'o'), 'ue', 'u'),
  -- Each match costs time, so the pattern passes over a single space.
  '[^[:alnum:]]{2,}|[^[:alnum:] ]', ' ', 'g'
));

-- Only text that keeps characters beyond ASCII can have been indexed differently. A pending
-- trigger event would keep later migrations of this transaction from altering the table.
SET CONSTRAINTS ALL IMMEDIATE;

UPDATE places SET title_de = title_de
WHERE normalize_search_text(
  concat_ws(' ', title_de, title_en, summary_de, summary_en, body_de, body_en, address)
) ~ '[^ -~]';

SET CONSTRAINTS ALL DEFERRED;

UPDATE streets SET name_key = to_search_key(name), name_vector = to_name_vector(name)
WHERE normalize_search_text(name) ~ '[^ -~]';
