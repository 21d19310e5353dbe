-- Everywhere: an id is a UUID's 16 bytes, and a time is Unix milliseconds.

-- One row. A restore changes the epoch, which tells tablets to offer their copies again.
CREATE TABLE server (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  epoch BLOB NOT NULL
) STRICT;

-- Empty, except while a row of zeros is being written over free pages.
CREATE TABLE wiping (
  id INTEGER PRIMARY KEY,
  zeros BLOB NOT NULL
) STRICT;

-- A trigger can enqueue too: INSERT INTO jobs (kind, payload).
CREATE TABLE jobs (
  id      INTEGER PRIMARY KEY AUTOINCREMENT,
  kind    TEXT NOT NULL,
  payload TEXT NOT NULL,
  run_at  INTEGER NOT NULL DEFAULT 0,
  tries   INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX jobs_by_kind ON jobs (kind, run_at);
CREATE INDEX jobs_due ON jobs (run_at);
CREATE INDEX jobs_retrying ON jobs (tries) WHERE tries > 0;

CREATE TABLE schedules (
  name    TEXT PRIMARY KEY,
  last_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

-- Journal entries on their way to the files beside the backups. AUTOINCREMENT makes a backup
-- remember the last entry that it includes.
CREATE TABLE journal (
  seq    INTEGER PRIMARY KEY AUTOINCREMENT,
  kind   TEXT NOT NULL,
  change TEXT NOT NULL
) STRICT;
INSERT INTO sqlite_sequence (name, seq) VALUES ('journal', 0);

-- The ids of deleted accounts, children and stories, so that their owners are answered 410.
CREATE TABLE tombstones (
  id       BLOB NOT NULL,
  owner_id BLOB NOT NULL,
  PRIMARY KEY (id, owner_id)
) STRICT, WITHOUT ROWID;
