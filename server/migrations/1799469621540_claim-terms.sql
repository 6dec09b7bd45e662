-- Up Migration

-- A language without a row uses its starter list.
CREATE TABLE claim_term_lists (
  lang text PRIMARY KEY,
  terms text[] NOT NULL
);

-- Down Migration

DROP TABLE claim_term_lists;
