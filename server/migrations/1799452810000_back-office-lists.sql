-- Up Migration

-- original_name, normalized like the search_text columns.
ALTER TABLE media ADD COLUMN search_name text NOT NULL DEFAULT '';

-- The name of an item in the back office, from its English version if it has one.
CREATE FUNCTION get_content_title(item_id uuid) RETURNS text
LANGUAGE sql STABLE
AS $$
  SELECT coalesce(
    (SELECT title FROM newsletter_versions
     WHERE item_id = $1 ORDER BY lang <> 'en', lang LIMIT 1),
    (SELECT text FROM testimonial_versions
     WHERE item_id = $1 ORDER BY lang <> 'en', lang LIMIT 1),
    (SELECT question FROM advice_versions
     WHERE item_id = $1 ORDER BY lang <> 'en', lang LIMIT 1),
    (SELECT title FROM events WHERE item_id = $1)
  )
$$;

CREATE FUNCTION get_content_state(published_at timestamptz, now timestamptz) RETURNS text
LANGUAGE sql IMMUTABLE
AS $$
  SELECT CASE WHEN $1 <= $2 THEN 'published' WHEN isfinite($1) THEN 'scheduled' ELSE 'draft' END
$$;

-- Down Migration

DROP FUNCTION get_content_state, get_content_title;
ALTER TABLE media DROP COLUMN search_name;
