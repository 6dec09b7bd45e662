-- Up Migration

-- Identifies the page that submitted the last save, to recognize its retries.
ALTER TABLE products ADD COLUMN form_id uuid;

-- Down Migration

ALTER TABLE products DROP COLUMN form_id;
