-- Every revision that this database has given out, a row to each write. A device that holds a
-- revision which is not here knows that the database has gone back in time.
CREATE TABLE history (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_revision int8 NOT NULL,
  first_revision int8 NOT NULL,
  PRIMARY KEY (user_id, last_revision)
);
INSERT INTO history SELECT id, revision, 0 FROM users;

-- Of a record that a device sent back after such a loss: the lost revisions that it replaces, as
-- JSON, and the one that it is a copy of.
ALTER TABLE records ADD COLUMN replaces text, ADD COLUMN copy_of int8;

-- What the account's records take up, with 200 for each row.
ALTER TABLE users ADD COLUMN chars int8 NOT NULL DEFAULT 0;
UPDATE users SET chars = (SELECT coalesce(sum(chars + 200), 0) FROM records WHERE user_id = users.id);

-- The sessions of deleted accounts, so that their devices can be told. It names nobody.
CREATE TABLE orphaned_sessions (
  token_hash text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
