-- Up Migration

CREATE TABLE editors (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Lower-case.
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  -- Incremented with every new password. A session is valid only while it holds
  -- the current value.
  password_revision integer NOT NULL DEFAULT 1
);

-- The columns are those that connect-pg-simple expects.
CREATE TABLE editor_sessions (
  sid text PRIMARY KEY,
  sess json NOT NULL,
  expire timestamptz NOT NULL
);

CREATE INDEX editor_sessions_by_expiry ON editor_sessions (expire);

CREATE TABLE sign_in_attempts (
  client_address text PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

-- Down Migration

DROP TABLE sign_in_attempts, editor_sessions, editors;
