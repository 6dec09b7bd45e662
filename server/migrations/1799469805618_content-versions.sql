-- Up Migration

ALTER TABLE content_items
  ADD COLUMN original_lang text,
  -- The app languages whose readers the item is for. NULL means all of them.
  ADD COLUMN audience text[],
  -- A deleted item is a draft, so no query for readers needs this column.
  ADD COLUMN deleted_at timestamptz(3),
  ADD CHECK (deleted_at IS NULL OR published_at = 'infinity');

-- The text of an item in one language. Readers see it while
-- `is_ready AND published_at <= now`.
CREATE TABLE content_versions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  item_id uuid NOT NULL,
  published_at timestamptz(3) NOT NULL,
  type text NOT NULL,
  lang text NOT NULL,
  is_ready boolean NOT NULL,
  -- The item revision that wrote the original text which this version renders.
  -- A translation is outdated while its value differs from the original's.
  source_revision integer NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  -- An email address. NULL when unknown.
  updated_by text,
  -- The next five are derived from `fields`, so that lists never read a body.
  title text NOT NULL,
  summary text NOT NULL,
  topic text NOT NULL,
  media_paths text[] NOT NULL,
  search_text text NOT NULL,
  -- The content type's text fields, as strings by name.
  fields jsonb NOT NULL,
  UNIQUE (item_id, lang) INCLUDE (is_ready, source_revision),
  FOREIGN KEY (item_id, published_at) REFERENCES content_items (id, published_at)
    ON UPDATE CASCADE ON DELETE CASCADE
);

-- A search reads this column in many rows, which is twice as fast without TOAST.
ALTER TABLE content_versions ALTER search_text SET STORAGE MAIN;

INSERT INTO content_versions
  (published_at, type, source_revision, updated_at,
   id, item_id, lang, is_ready, title, summary, topic, media_paths, search_text, fields)
SELECT item.published_at, item.type, item.revision, item.updated_at, version.*
FROM (
  SELECT id, item_id, lang, body_markdown <> '', title, excerpt, topic,
    video_paths || ARRAY(
      SELECT media_path FROM content_media
      WHERE item_id = newsletter_versions.item_id AND media_path <> ALL (video_paths)
        AND strpos(body_markdown, media_path) > 0
    ),
    search_text,
    jsonb_build_object(
      'title', title, 'topic', topic, 'excerpt', excerpt, 'bodyMarkdown', body_markdown)
  FROM newsletter_versions
  UNION ALL
  SELECT id, item_id, lang, true, left(text, 300), '', '', '{}', search_text,
    jsonb_build_object('text', text)
  FROM testimonial_versions
  UNION ALL
  SELECT id, item_id, lang, answer <> '', question, left(answer, 500), '', '{}', search_text,
    jsonb_build_object('question', question, 'answer', answer)
  FROM advice_versions
  UNION ALL
  SELECT gen_random_uuid(), item_id, 'en', true, title, left(description, 500), '', '{}',
    search_text,
    jsonb_build_object(
      'title', title, 'location', coalesce(location, ''), 'description', description
    ) || (
      SELECT jsonb_object_agg(
        'linkLabel' || number, coalesce(registration_links -> (number - 1) ->> 'label', ''))
      FROM generate_series(1, 5) number
    )
  FROM events
) version
JOIN content_items item ON item.id = version.item_id;

CREATE INDEX content_versions_newest ON content_versions (type, lang, published_at DESC, id DESC)
  WHERE is_ready;

UPDATE content_items item SET original_lang = coalesce(
  (SELECT original_lang FROM testimonials WHERE item_id = item.id),
  (SELECT lang FROM content_versions WHERE item_id = item.id ORDER BY lang <> 'en', lang LIMIT 1)
);

ALTER TABLE content_items ALTER original_lang SET NOT NULL;

-- The URL at index N has the label linkLabelN of each version. An unused index holds ''.
ALTER TABLE events ADD COLUMN link_urls text[];

UPDATE events SET link_urls = ARRAY(
  SELECT coalesce(registration_links -> (number - 1) ->> 'url', '')
  FROM generate_series(1, 5) number
);

ALTER TABLE events
  ALTER link_urls SET NOT NULL,
  DROP title, DROP description, DROP location, DROP registration_links, DROP search_text;

-- The consent record is private. It is empty until an editor enters it.
ALTER TABLE testimonials
  DROP original_lang,
  ADD COLUMN author_name text NOT NULL DEFAULT '',
  ADD COLUMN author_contact text NOT NULL DEFAULT '',
  ADD COLUMN author_search_text text NOT NULL DEFAULT '',
  ADD COLUMN consent_date date,
  ADD COLUMN consent_method text NOT NULL DEFAULT '';

DROP FUNCTION get_content_title;
DROP TABLE newsletter_versions, testimonial_versions, advice_versions;
