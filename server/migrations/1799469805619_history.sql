-- Up Migration

-- One row per save of an item.
CREATE TABLE content_revisions (
  item_id uuid NOT NULL REFERENCES content_items ON DELETE CASCADE,
  revision integer NOT NULL,
  saved_at timestamptz(3) NOT NULL,
  -- An email address, which outlives the account. NULL when unknown.
  saved_by text,
  -- Identifies the page that submitted the save, to recognize its retries.
  form_id uuid,
  description text NOT NULL,
  PRIMARY KEY (item_id, revision)
);

-- What a save wrote, for each unit that it changed.
CREATE TABLE content_snapshots (
  item_id uuid NOT NULL,
  revision integer NOT NULL,
  -- A language, or 'shared' for the fields that all languages share.
  unit text NOT NULL,
  -- A language that is removed and added again gets this ID back.
  version_id uuid,
  -- NULL when the save removed the language.
  content jsonb,
  PRIMARY KEY (item_id, unit, revision),
  FOREIGN KEY (item_id, revision) REFERENCES content_revisions ON DELETE CASCADE
);

CREATE INDEX content_snapshots_by_revision ON content_snapshots (item_id, revision);

-- A sentence with a claim term that an editor has approved for readers.
CREATE TABLE claim_reviews (
  item_id uuid NOT NULL,
  revision integer NOT NULL,
  lang text NOT NULL,
  -- {before, match, after}
  sentence jsonb NOT NULL,
  FOREIGN KEY (item_id, revision) REFERENCES content_revisions ON DELETE CASCADE
);

CREATE INDEX claim_reviews_by_revision ON claim_reviews (item_id, revision);

CREATE TABLE activity (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  occurred_at timestamptz(3) NOT NULL,
  item_id uuid REFERENCES content_items ON DELETE SET NULL,
  -- An email address. NULL for a command on the server.
  actor text,
  action text NOT NULL,
  subject text NOT NULL,
  title text NOT NULL,
  detail text NOT NULL,
  search_text text NOT NULL
);

CREATE INDEX activity_by_action ON activity (action, id);
CREATE INDEX activity_by_actor ON activity (actor, id);
CREATE INDEX activity_by_item ON activity (item_id);

-- The history of an existing item starts with its current content.
INSERT INTO content_revisions (item_id, revision, saved_at, description)
SELECT id, revision, updated_at, 'Earliest version on record' FROM content_items;

INSERT INTO content_snapshots (item_id, revision, unit, version_id, content)
SELECT item_id, source_revision, lang, id,
  jsonb_build_object('fields', fields, 'isReady', is_ready, 'sourceRevision', source_revision)
FROM content_versions;

CREATE FUNCTION format_iso_time(timestamptz) RETURNS text
LANGUAGE sql
AS $$ SELECT to_char($1 AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') $$;

INSERT INTO content_snapshots (item_id, revision, unit, content)
SELECT id, revision, 'shared',
  jsonb_build_object(
    'originalLang', original_lang, 'audience', audience, 'timeZone', time_zone,
    'notifyReaders', notify_readers,
    'publishAt', format_iso_time(
      date_trunc('minute', coalesce(nullif(published_at, 'infinity'), planned_at)))
  ) || coalesce(
    (SELECT jsonb_build_object('coverPath', cover_path)
     FROM newsletters WHERE item_id = item.id),
    (SELECT jsonb_build_object(
       'photoPaths', photo_paths,
       'productIds', ARRAY(
         SELECT product_id FROM testimonial_products WHERE item_id = item.id ORDER BY position),
       'authorName', '', 'authorContact', '', 'consentDate', '', 'consentMethod', '')
     FROM testimonials WHERE item_id = item.id),
    (SELECT jsonb_build_object(
       'startsAt', format_iso_time(starts_at), 'endsAt', format_iso_time(ends_at),
       'linkUrls', link_urls)
     FROM events WHERE item_id = item.id),
    '{}'
  )
FROM content_items item;

DROP FUNCTION format_iso_time;
