-- Accounts, their devices, children and purchases, and the short-lived secrets of signing in.

CREATE TABLE accounts (
  id BLOB PRIMARY KEY,
  provider TEXT NOT NULL CHECK (provider IN ('apple', 'google', 'email')),
  auth_user_id TEXT NOT NULL,
  -- Lower-case, and only one that the provider has verified.
  email TEXT,
  -- Off while Apple's relay for that address is.
  email_forwards INTEGER NOT NULL DEFAULT 1,
  -- These four are null until Parent Setup.
  display_name TEXT,
  pin_hash TEXT,
  consent_version TEXT,
  consented_at INTEGER,
  pin_tries INTEGER NOT NULL DEFAULT 0,
  pin_locked_until INTEGER NOT NULL DEFAULT 0,
  pin_locks INTEGER NOT NULL DEFAULT 0,
  pin_locks_since INTEGER NOT NULL DEFAULT 0,
  notices_by_mail INTEGER NOT NULL DEFAULT 1,
  -- When the next batch of notices began to gather, and when the last one went out.
  waiting_since INTEGER,
  noticed_at INTEGER NOT NULL DEFAULT 0,
  -- For life: deleting a picture, a story or a child gives none back.
  pictures_painted INTEGER NOT NULL DEFAULT 0,
  -- The sum of its stories' cell_bytes and saved_bytes, kept by triggers.
  story_bytes INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL,
  UNIQUE (provider, auth_user_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX accounts_by_email ON accounts (email);
CREATE INDEX accounts_not_set_up ON accounts (created_at) WHERE pin_hash IS NULL;

CREATE TABLE sessions (
  id BLOB PRIMARY KEY,
  account_id BLOB NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
  expires_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX sessions_by_account ON sessions (account_id, expires_at);
CREATE INDEX sessions_by_expiry ON sessions (expires_at);

-- What the parent's device list shows of a session. Kept apart, since every request reads sessions.
CREATE TABLE devices (
  session_id BLOB PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
  name TEXT,
  push_token TEXT UNIQUE,
  -- When the parent last signed in afresh here, in order to reset the PIN.
  confirmed_at INTEGER NOT NULL DEFAULT 0,
  seen_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE children (
  id BLOB PRIMARY KEY,
  account_id BLOB NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
  nickname TEXT NOT NULL,
  handle TEXT NOT NULL UNIQUE,
  birth_year INTEGER NOT NULL,
  avatar_color TEXT NOT NULL,
  avatar_kind TEXT,
  friend_requests TEXT NOT NULL DEFAULT 'open'
    CHECK (friend_requests IN ('open', 'ask_first', 'closed')),
  comments_on INTEGER NOT NULL DEFAULT 1,
  explore_on INTEGER NOT NULL DEFAULT 1,
  pictures_on INTEGER NOT NULL DEFAULT 1,
  pictures_painted INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX children_by_account ON children (account_id, created_at);

CREATE TABLE purchases (
  store TEXT NOT NULL CHECK (store IN ('apple', 'google')),
  -- Apple's original transaction id, or Play's purchase token.
  store_transaction_id TEXT NOT NULL,
  account_id BLOB NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
  phase TEXT NOT NULL CHECK (phase IN ('trial', 'paid', 'grace', 'ended')),
  renews INTEGER NOT NULL,
  period_ends_at INTEGER NOT NULL,
  premium_until INTEGER NOT NULL,
  -- When we began asking the store for this state, so that a slower, older answer cannot replace it.
  asked_at INTEGER NOT NULL,
  recheck_at INTEGER,
  -- Play has put another purchase in its place, so it never counts again.
  replaced INTEGER NOT NULL DEFAULT 0,
  trial_reminded INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (store, store_transaction_id)
) STRICT;
CREATE INDEX purchases_by_account ON purchases (account_id, premium_until);

-- Kept only so that deleting the account can revoke them, as Apple requires.
CREATE TABLE apple_tokens (
  account_id BLOB NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
  client_id TEXT NOT NULL,
  refresh_token TEXT NOT NULL,
  PRIMARY KEY (account_id, client_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE tickets (
  hash BLOB PRIMARY KEY,
  contents TEXT NOT NULL,
  expires_at INTEGER NOT NULL
) STRICT;
CREATE INDEX tickets_by_expiry ON tickets (expires_at);

CREATE TABLE mailed_codes (
  -- A keyed hash of what the code is for and whom, so no address is stored here.
  purpose BLOB PRIMARY KEY,
  hash BLOB NOT NULL,
  tries INTEGER NOT NULL DEFAULT 0,
  expires_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX mailed_codes_by_expiry ON mailed_codes (expires_at);
