-- A provisional route matches its stops, and is recomputed as soon as the routing graph is
-- available. Every existing route is one, since it has no steps.
ALTER TABLE tours ADD COLUMN is_route_provisional boolean NOT NULL DEFAULT true;
ALTER TABLE tours ALTER COLUMN is_route_provisional SET DEFAULT false;

-- A view keeps the columns that its table had when it was created.
CREATE OR REPLACE VIEW published_tours AS
SELECT tours.* FROM tours
WHERE status = 'published'
  AND takedown_reason IS NULL
  AND (topic_id IS NULL OR topic_id IN (SELECT id FROM published_topics))
  AND EXISTS (SELECT FROM visible_tour_stops WHERE tour_id = tours.id);
