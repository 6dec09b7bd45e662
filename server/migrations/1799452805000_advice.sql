-- Up Migration

CREATE TABLE advice_versions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  item_id uuid NOT NULL,
  published_at timestamptz(3) NOT NULL,
  lang text NOT NULL,
  question text NOT NULL,
  answer text NOT NULL,
  search_text text NOT NULL,
  UNIQUE (item_id, lang),
  FOREIGN KEY (item_id, published_at) REFERENCES content_items (id, published_at)
    ON UPDATE CASCADE ON DELETE CASCADE
);

CREATE INDEX advice_versions_newest ON advice_versions (lang, published_at DESC, id DESC);

-- Down Migration

DROP TABLE advice_versions;
