-- Up Migration

CREATE TABLE newsletters (
  item_id uuid PRIMARY KEY REFERENCES content_items ON DELETE CASCADE,
  cover_path text REFERENCES media
);

CREATE TABLE newsletter_versions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  item_id uuid NOT NULL,
  published_at timestamptz(3) NOT NULL,
  lang text NOT NULL,
  title text NOT NULL,
  excerpt text NOT NULL,
  topic text NOT NULL,
  body_markdown text NOT NULL,
  video_paths text[] NOT NULL,
  search_text text NOT NULL,
  UNIQUE (item_id, lang),
  FOREIGN KEY (item_id, published_at) REFERENCES content_items (id, published_at)
    ON UPDATE CASCADE ON DELETE CASCADE
);

-- A search reads this column in many rows, which is twice as fast without TOAST.
ALTER TABLE newsletter_versions ALTER search_text SET STORAGE MAIN;

CREATE INDEX newsletter_versions_newest ON newsletter_versions (lang, published_at DESC, id DESC);

-- Down Migration

DROP TABLE newsletter_versions, newsletters;
