-- Up Migration

ALTER TABLE products ADD COLUMN is_archived boolean NOT NULL DEFAULT false;

-- Down Migration

ALTER TABLE products DROP COLUMN is_archived;
