CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  apple_subject text UNIQUE,
  -- The last revision given to one of the user's records.
  revision int8 NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE magic_links (
  token_hash text PRIMARY KEY,
  email text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  id uuid NOT NULL,
  revision int8 NOT NULL,
  -- The run of edits that made the record, and the last one to change it.
  first_edit_id uuid NOT NULL,
  edit_id uuid NOT NULL,
  edit_count int4 NOT NULL,
  -- JSON, or NULL once deleted. It is text because jsonb reorders keys and refuses \u0000.
  data text,
  chars int4 NOT NULL,
  digest text NOT NULL,
  PRIMARY KEY (user_id, kind, id)
);
CREATE UNIQUE INDEX records_by_revision ON records (user_id, kind, revision);

CREATE TABLE shares (
  token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  report_id uuid NOT NULL,
  UNIQUE (user_id, report_id)
);

-- Counts that every copy of the API must agree on, such as sign-in attempts.
CREATE TABLE counters (
  name text PRIMARY KEY,
  hits int4 NOT NULL,
  expires_at timestamptz NOT NULL
);
