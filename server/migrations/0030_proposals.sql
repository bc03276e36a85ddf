-- The review queue's order. Unlike updated_at, it stays when an editor corrects a proposal.
-- Millisecond precision lets a page cursor carry it exactly.
ALTER TABLE places ADD COLUMN submitted_at timestamptz(3) NOT NULL DEFAULT now();

DROP INDEX places_pending_index;
CREATE INDEX places_pending_index ON places (submitted_at, id) WHERE status = 'pending';

-- Finds the published places next to a proposal.
CREATE INDEX places_position_index ON places (lat, lon) WHERE status = 'published';
