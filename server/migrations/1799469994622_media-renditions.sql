-- Up Migration

ALTER TABLE media
  -- An image at about a phone's width, or the video itself.
  ADD COLUMN display_path text,
  -- An image for link previews.
  ADD COLUMN preview_path text,
  -- The ImageGeometry schema of openapi.yaml.
  ADD COLUMN geometry jsonb,
  -- When the server next tries to add renditions and measurements to an entry
  -- of version 1.0.0. NULL once the entry has them.
  ADD COLUMN upgrade_due_at timestamptz(3);

-- The existing files serve until then.
UPDATE media SET display_path = path, preview_path = thumbnail_path, upgrade_due_at = '-infinity';

ALTER TABLE media ALTER COLUMN display_path SET NOT NULL;

CREATE INDEX media_to_upgrade ON media (created_at DESC) WHERE upgrade_due_at IS NOT NULL;

-- Down Migration

ALTER TABLE media
  DROP COLUMN display_path,
  DROP COLUMN preview_path,
  DROP COLUMN geometry,
  DROP COLUMN upgrade_due_at;
