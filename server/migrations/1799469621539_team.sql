-- Up Migration

ALTER TABLE editors
  ADD COLUMN role text NOT NULL DEFAULT 'administrator'
    CHECK (role IN ('translator', 'editor', 'administrator')),
  -- The languages that a translator edits. Empty for the other roles.
  ADD COLUMN languages text[] NOT NULL DEFAULT '{}',
  ADD COLUMN last_sign_in_at timestamptz(3),
  -- NULL until an invitation is accepted.
  ALTER COLUMN password_hash DROP NOT NULL,
  -- The SHA-256 hash of the token in the account's one invitation or password link.
  ADD COLUMN link_token_hash text UNIQUE,
  ADD COLUMN link_expires_at timestamptz(3),
  ADD COLUMN invited_at timestamptz(3);

-- Only the existing accounts become administrators by default.
ALTER TABLE editors ALTER COLUMN role DROP DEFAULT;

-- Down Migration

DELETE FROM editors WHERE password_hash IS NULL OR role <> 'administrator';

ALTER TABLE editors
  DROP COLUMN role,
  DROP COLUMN languages,
  DROP COLUMN last_sign_in_at,
  ALTER COLUMN password_hash SET NOT NULL,
  DROP COLUMN link_token_hash,
  DROP COLUMN link_expires_at,
  DROP COLUMN invited_at;
