-- A range ascends: "203-3" is flat 3 of house 203, and does not cover house 3.
UPDATE addresses SET covered_numbers = ARRAY[substring(house_number_key FROM '^\d+')]
WHERE house_number_key ~ '^\d+[a-z]?-\d+[a-z]?$'
  AND substring(house_number_key FROM '^\d+')::numeric > substring(house_number_key FROM '-(\d+)')::numeric;
