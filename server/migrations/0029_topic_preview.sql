-- An editor's preview sets stadtspur.preview_topic_id for one read-only transaction. Every other
-- published_* view follows from this one.
CREATE OR REPLACE VIEW published_topics AS
SELECT * FROM topics
WHERE status = 'published' OR id::text = current_setting('stadtspur.preview_topic_id', true);

-- The places that tours can stop at, whatever is being previewed. A draft topic's places are open
-- only to that topic's tours, which are hidden with it.
CREATE VIEW tour_stop_candidates AS
SELECT places.id, places.lat, places.lon,
  CASE topics.status WHEN 'draft' THEN topics.id END AS required_tour_topic_id
FROM places JOIN topics ON topics.id = places.topic_id
WHERE places.status = 'published';

CREATE VIEW routed_tour_stops AS
SELECT stop.tour_id, stop.id, stop.sort_index, place.lat, place.lon
FROM tour_stops AS stop
JOIN tours AS tour ON tour.id = stop.tour_id
JOIN tour_stop_candidates AS place ON place.id = stop.place_id
WHERE required_tour_topic_id IS NULL OR required_tour_topic_id = tour.topic_id;

CREATE OR REPLACE VIEW tour_route_inputs AS
SELECT
  tours.id AS tour_id,
  tours.route_input_hash,
  md5(stops.list::text) AS input_hash,
  stops.list AS stops
FROM tours, LATERAL (
  SELECT coalesce(
    jsonb_agg(jsonb_build_object('id', id, 'lat', lat, 'lon', lon) ORDER BY sort_index), '[]'
  ) AS list
  FROM routed_tour_stops WHERE tour_id = tours.id
) AS stops;
