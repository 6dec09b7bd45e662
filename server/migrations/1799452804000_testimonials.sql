-- Up Migration

CREATE TABLE testimonials (
  item_id uuid PRIMARY KEY REFERENCES content_items ON DELETE CASCADE,
  -- The version in this language holds the original text.
  original_lang text NOT NULL,
  photo_paths text[] NOT NULL
);

CREATE TABLE testimonial_versions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  item_id uuid NOT NULL,
  published_at timestamptz(3) NOT NULL,
  lang text NOT NULL,
  text text NOT NULL,
  search_text text NOT NULL,
  UNIQUE (item_id, lang),
  FOREIGN KEY (item_id, published_at) REFERENCES content_items (id, published_at)
    ON UPDATE CASCADE ON DELETE CASCADE
);

CREATE INDEX testimonial_versions_newest ON testimonial_versions (lang, published_at DESC, id DESC);

ALTER TABLE testimonials
  ADD FOREIGN KEY (item_id, original_lang) REFERENCES testimonial_versions (item_id, lang)
  DEFERRABLE INITIALLY DEFERRED;

CREATE TABLE testimonial_products (
  item_id uuid NOT NULL REFERENCES testimonials ON DELETE CASCADE,
  product_id uuid NOT NULL REFERENCES products,
  position integer NOT NULL,
  PRIMARY KEY (item_id, product_id)
);

CREATE INDEX testimonial_products_by_product ON testimonial_products (product_id);

-- Down Migration

DROP TABLE testimonial_products, testimonials, testimonial_versions;
