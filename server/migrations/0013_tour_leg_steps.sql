-- The turn steps of the leg that leads to the stop, as RouteStep objects in the tour's language.
ALTER TABLE tour_stops ADD COLUMN leg_steps jsonb NOT NULL DEFAULT '[]';
