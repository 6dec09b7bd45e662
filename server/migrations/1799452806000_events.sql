-- Up Migration

CREATE TABLE events (
  item_id uuid PRIMARY KEY REFERENCES content_items ON DELETE CASCADE,
  title text NOT NULL,
  description text NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) CHECK (ends_at > starts_at),
  -- NULL for an online event.
  location text,
  -- An array of {label, url}.
  registration_links jsonb NOT NULL,
  search_text text NOT NULL
);

CREATE INDEX events_by_end ON events (coalesce(ends_at, starts_at));

-- Down Migration

DROP TABLE events;
