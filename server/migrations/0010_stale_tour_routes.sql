-- New streets make every route stale. Marking that in the same transaction means that the routes
-- are recomputed even if the import ends right after its commit.
CREATE FUNCTION mark_tour_routes_stale() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE tours SET route_input_hash = NULL;
  RETURN NULL;
END;
$$;

CREATE TRIGGER street_import_tour_routes AFTER INSERT OR UPDATE ON street_import
FOR EACH ROW EXECUTE FUNCTION mark_tour_routes_stale();
