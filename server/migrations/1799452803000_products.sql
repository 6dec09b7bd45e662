-- Up Migration

CREATE TABLE products (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  image_path text NOT NULL REFERENCES media,
  shop_path text NOT NULL CHECK (shop_path LIKE '/%'),
  -- Incremented by every save, for optimistic locking.
  revision integer NOT NULL DEFAULT 1
);

-- Down Migration

DROP TABLE products;
