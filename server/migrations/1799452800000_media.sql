-- Up Migration

CREATE TABLE media (
  -- '/media/<content hash>.<extension>'
  path text PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('image', 'video')),
  thumbnail_path text,
  original_name text NOT NULL,
  width integer,
  height integer,
  byte_size integer NOT NULL,
  created_at timestamptz(3) NOT NULL,
  CHECK ((kind = 'image') = (thumbnail_path IS NOT NULL))
);

CREATE INDEX media_newest ON media (created_at DESC, path);

-- Down Migration

DROP TABLE media;
