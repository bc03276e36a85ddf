-- The turn steps of the leg that leads to the stop, as RouteStep objects in the tour's language.
ALTER TABLE tour_stops ADD COLUMN leg_steps jsonb NOT NULL DEFAULT '[]';

-- A stale route is recomputed, which gives the existing tours their steps.
UPDATE tours SET route_input_hash = NULL;
