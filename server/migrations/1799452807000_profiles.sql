-- Up Migration

CREATE TABLE profiles (
  member_id text COLLATE "C" PRIMARY KEY CHECK (member_id = upper(member_id)),
  display_name text NOT NULL,
  referral_url text NOT NULL,
  photo_url text,
  verified_subdomain text,
  search_text text NOT NULL
);

-- Down Migration

DROP TABLE profiles;
