-- Up Migration

-- The publication state that newsletters, testimonials, events and advice share.
CREATE TABLE content_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  type text NOT NULL CHECK (type IN ('newsletter', 'testimonial', 'event', 'advice')),
  -- 'infinity' for a draft and a future time for a scheduled item, so that
  -- `published_at <= now` is the only visibility rule.
  published_at timestamptz(3) NOT NULL,
  -- The publication time that an editor entered on a draft.
  planned_at timestamptz(3),
  -- The IANA time zone in which editors enter and read the item's times.
  time_zone text NOT NULL,
  notify_readers boolean NOT NULL,
  -- Incremented by every save, for optimistic locking.
  revision integer NOT NULL DEFAULT 1,
  updated_at timestamptz(3) NOT NULL,
  -- Version tables index a copy of published_at. Their foreign keys to this
  -- pair keep the copy current.
  UNIQUE (id, published_at)
);

CREATE INDEX content_items_newest ON content_items (type, published_at DESC, updated_at DESC);

-- Every media file that an item uses. The foreign key blocks its deletion.
CREATE TABLE content_media (
  item_id uuid NOT NULL REFERENCES content_items ON DELETE CASCADE,
  media_path text NOT NULL REFERENCES media,
  PRIMARY KEY (item_id, media_path)
);

CREATE INDEX content_media_by_path ON content_media (media_path);

-- Down Migration

DROP TABLE content_media, content_items;
