-- A provisional route matches its stops, and is recomputed as soon as the routing graph is
-- available. Every existing route is one, since it has no steps.
ALTER TABLE tours ADD COLUMN is_route_provisional boolean NOT NULL DEFAULT true;
ALTER TABLE tours ALTER COLUMN is_route_provisional SET DEFAULT false;
