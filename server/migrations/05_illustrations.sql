-- Every picture asked for. A row outlives a failure or a discard, as the parent's record.
CREATE TABLE illustrations (
  id BLOB NOT NULL PRIMARY KEY,
  story_id BLOB NOT NULL REFERENCES stories (id) ON DELETE CASCADE,
  -- The page it was painted for, which may be gone by now.
  page_id BLOB NOT NULL,
  style TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('generating', 'ready', 'failed', 'discarded')),
  failure TEXT CHECK (failure IN ('unsafe', 'error')),
  source TEXT CHECK (source IN ('ai', 'art')),
  -- Ready, but neither put on a page nor discarded yet.
  undecided INTEGER NOT NULL DEFAULT 0,
  -- The words that left the server. Null when the word list stopped them.
  sent TEXT,
  created_at INTEGER NOT NULL
) STRICT;

CREATE INDEX illustrations_by_story
  ON illustrations (story_id, created_at, id, status, page_id, source, undecided);

-- A trigger, so that deleting a story, a child or an account needs no code of its own for this.
CREATE TRIGGER remove_picture_files AFTER DELETE ON illustrations WHEN old.status = 'ready'
BEGIN
  INSERT INTO jobs (kind, payload)
  VALUES ('remove_picture', json_object('story', hex(old.story_id), 'id', hex(old.id)));
END;

-- Pictures in progress. With no foreign key, a row outlives its story, so files written just
-- before a deletion or a crash are still found and removed.
CREATE TABLE paintings (
  id BLOB NOT NULL PRIMARY KEY,
  story_id BLOB NOT NULL,
  child_id BLOB NOT NULL,
  account_id BLOB NOT NULL
) STRICT, WITHOUT ROWID;

CREATE INDEX paintings_by_account ON paintings (account_id, child_id, story_id);

-- Tries on the family's latest day of painting. Deleting stories does not lower it.
CREATE TABLE daily_paintings (
  account_id BLOB NOT NULL PRIMARY KEY REFERENCES accounts (id) ON DELETE CASCADE,
  day INTEGER NOT NULL,
  tries INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
