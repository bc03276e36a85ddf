-- When a place, stop or topic last released the file. Its grace period counts from here.
ALTER TABLE media ADD COLUMN detached_at timestamptz;

-- The argument names the column that holds the media ID.
CREATE FUNCTION record_media_detachment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE media SET detached_at = now() WHERE id = (to_jsonb(OLD) ->> TG_ARGV[0])::uuid;
  RETURN NULL;
END;
$$;

CREATE TRIGGER place_media_detachment AFTER DELETE OR UPDATE OF media_id ON place_media
FOR EACH ROW EXECUTE FUNCTION record_media_detachment('media_id');

CREATE TRIGGER tour_stops_detachment AFTER DELETE OR UPDATE OF audio_media_id ON tour_stops
FOR EACH ROW WHEN (OLD.audio_media_id IS NOT NULL)
EXECUTE FUNCTION record_media_detachment('audio_media_id');

CREATE TRIGGER topics_detachment AFTER DELETE OR UPDATE OF cover_media_id ON topics
FOR EACH ROW WHEN (OLD.cover_media_id IS NOT NULL)
EXECUTE FUNCTION record_media_detachment('cover_media_id');

-- Audio and video that are stored as uploaded, with their metadata. Maintenance replaces each file
-- with a clean copy and deletes its row here, or records why it could not.
CREATE TABLE unstripped_media (
  media_id uuid PRIMARY KEY REFERENCES media ON DELETE CASCADE,
  failure text
);

INSERT INTO unstripped_media (media_id) SELECT id FROM media WHERE kind <> 'image';
