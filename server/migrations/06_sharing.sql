-- Likes, comments, reports and the moderators' work.

CREATE TABLE likes (
  story_id BLOB NOT NULL REFERENCES stories (id) ON DELETE CASCADE,
  child_id BLOB NOT NULL REFERENCES children ON DELETE CASCADE,
  created_at INTEGER NOT NULL,
  PRIMARY KEY (story_id, child_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX likes_child ON likes (child_id);

-- Triggers, so that the count also follows a like that goes with its deleted child.
CREATE TRIGGER count_like AFTER INSERT ON likes BEGIN
  UPDATE stories SET like_count = like_count + 1 WHERE id = new.story_id;
END;
CREATE TRIGGER count_unlike AFTER DELETE ON likes BEGIN
  UPDATE stories SET like_count = like_count - 1 WHERE id = old.story_id;
END;

-- A removed comment loses its words and keeps its row, so that sending it again does nothing.
CREATE TABLE comments (
  id BLOB NOT NULL PRIMARY KEY,
  story_id BLOB NOT NULL REFERENCES stories (id) ON DELETE CASCADE,
  child_id BLOB NOT NULL REFERENCES children ON DELETE CASCADE,
  -- The story's author, copied here for the parent's list.
  owner_id BLOB NOT NULL,
  text TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('pending', 'visible', 'removed')),
  -- The parent who decides next: the writer's, then perhaps the owner's.
  waits_for BLOB,
  -- By reports or by a moderator.
  hidden INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL,
  CHECK ((status = 'pending') = (waits_for IS NOT NULL))
) STRICT;
CREATE INDEX comments_story ON comments (story_id, created_at, id);
CREATE INDEX comments_writer ON comments (child_id, created_at, id);
CREATE INDEX comments_owner ON comments (owner_id, created_at, id);
CREATE INDEX comments_waiting ON comments (waits_for, created_at, id) WHERE waits_for IS NOT NULL;

-- A comment with all that a parent's lists show of it.
CREATE VIEW comments_in_full AS
SELECT comment.id, comment.text, comment.status, comment.created_at, comment.waits_for,
  writer.account_id AS writer_account_id,
  comment.child_id AS writer_id, writer.nickname, writer.avatar_color, writer.avatar_kind,
  comment.owner_id, owner.nickname, owner.avatar_color, owner.avatar_kind,
  comment.story_id, story.title, owner.account_id AS owner_account_id, comment.hidden
FROM comments comment
CROSS JOIN children writer ON writer.id = comment.child_id
CROSS JOIN children owner ON owner.id = comment.owner_id
CROSS JOIN stories story ON story.id = comment.story_id;

-- The comments that a reader of their story is shown. A writer whom the story's owner has blocked
-- is shown to nobody there.
CREATE VIEW readable_comments AS
SELECT comment.*, reader.id AS reader_id
FROM children reader
CROSS JOIN comments_in_full comment
WHERE NOT hidden AND (status = 'visible' OR (status = 'pending' AND writer_id = reader.id))
  AND NOT EXISTS (SELECT 1 FROM hidden_from WHERE child_id = reader.id AND target_id = comment.id)
  AND EXISTS (SELECT 1 FROM visible_children WHERE viewer_id = reader.id AND id = writer_id)
  AND EXISTS (SELECT 1 FROM visible_children WHERE viewer_id = owner_id AND id = writer_id);

-- Something that a moderator must look at, or has. A case outlives its target, so that deleting
-- the target does not destroy the evidence.
CREATE TABLE cases (
  id BLOB PRIMARY KEY,
  target_type TEXT NOT NULL CHECK (target_type IN ('story', 'comment', 'profile', 'picture')),
  target_id BLOB NOT NULL,
  -- What is hidden for the target: itself, or for a picture its story.
  subject_id BLOB NOT NULL,
  author_id BLOB NOT NULL,
  account_id BLOB NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('open', 'restored', 'removed')),
  hides INTEGER NOT NULL,
  opened_at INTEGER NOT NULL,
  closed_at INTEGER
) STRICT, WITHOUT ROWID;
CREATE INDEX cases_target ON cases (target_id, status);
CREATE INDEX cases_subject ON cases (subject_id);
CREATE INDEX cases_account ON cases (account_id);
CREATE INDEX cases_queue ON cases (opened_at, id) WHERE status = 'open';
CREATE INDEX cases_closed ON cases (closed_at, id) WHERE closed_at IS NOT NULL;

-- Each version of a target that was reported or held.
CREATE TABLE snapshots (
  case_id BLOB NOT NULL REFERENCES cases ON DELETE CASCADE,
  -- A hash of the content.
  version BLOB NOT NULL,
  taken_at INTEGER NOT NULL,
  -- Null once expired, and for a version that was only held: that is read from the story itself.
  content TEXT,
  PRIMARY KEY (case_id, version)
) STRICT;
CREATE INDEX snapshots_kept ON snapshots (taken_at) WHERE content IS NOT NULL;

-- Thumbnails of reported pictures, whose own files go the moment their story is deleted.
CREATE TABLE snapshot_pictures (
  case_id BLOB NOT NULL REFERENCES cases ON DELETE CASCADE,
  picture_id BLOB NOT NULL,
  taken_at INTEGER NOT NULL,
  webp BLOB NOT NULL,
  PRIMARY KEY (case_id, picture_id)
) STRICT;
CREATE INDEX snapshot_pictures_kept ON snapshot_pictures (taken_at);

CREATE TABLE reports (
  id BLOB PRIMARY KEY,
  case_id BLOB NOT NULL REFERENCES cases ON DELETE CASCADE,
  reporter_id BLOB REFERENCES children ON DELETE SET NULL,
  account_id BLOB REFERENCES accounts ON DELETE SET NULL,
  by_parent INTEGER NOT NULL,
  reason TEXT NOT NULL,
  -- Whether it counts towards the three that hide.
  counts INTEGER NOT NULL,
  created_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX reports_case ON reports (case_id, counts);
CREATE INDEX reports_reporter ON reports (reporter_id);
CREATE INDEX reports_account ON reports (account_id);

-- A held story that nobody reported leaves the queue when it stops being shared.
CREATE VIEW unreported_holds AS
SELECT id, target_id FROM cases
WHERE status = 'open' AND NOT hides AND NOT EXISTS (SELECT 1 FROM reports WHERE case_id = cases.id);

CREATE TRIGGER drop_hold_of_deleted_story AFTER DELETE ON stories BEGIN
  DELETE FROM cases WHERE id IN (SELECT id FROM unreported_holds WHERE target_id = old.id);
END;
CREATE TRIGGER drop_hold_of_unshared_story AFTER UPDATE OF status, visibility ON stories
WHEN old.status = 'approved' AND (new.status <> 'approved' OR new.visibility = 'family') BEGIN
  DELETE FROM cases WHERE id IN (SELECT id FROM unreported_holds WHERE target_id = old.id);
END;

CREATE TABLE suspensions (
  account_id BLOB PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  case_id BLOB NOT NULL,
  since INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX suspensions_since ON suspensions (since, case_id);

CREATE TRIGGER suspend_new_child AFTER INSERT ON children
WHEN EXISTS (SELECT 1 FROM suspensions WHERE account_id = new.account_id) BEGIN
  INSERT INTO hidden_children (child_id, cause) VALUES (new.id, 'suspension');
END;

CREATE TABLE staff (
  id BLOB PRIMARY KEY,
  email TEXT NOT NULL UNIQUE
) STRICT, WITHOUT ROWID;

-- One row: when the staff were last mailed that something waits, or next will be.
CREATE TABLE staff_notice (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  at INTEGER NOT NULL
) STRICT;
INSERT INTO staff_notice (id, at) VALUES (1, 0);

CREATE TABLE staff_sessions (
  -- SHA-256 of the cookie.
  hash BLOB PRIMARY KEY,
  staff_id BLOB NOT NULL REFERENCES staff ON DELETE CASCADE,
  expires_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX staff_sessions_staff ON staff_sessions (staff_id);

-- It holds ids and the moderator's address, and nobody's words.
CREATE TABLE audit_log (
  at INTEGER NOT NULL,
  id BLOB NOT NULL,
  staff_email TEXT NOT NULL,
  action TEXT NOT NULL,
  case_id BLOB,
  PRIMARY KEY (at, id)
) STRICT, WITHOUT ROWID;
CREATE INDEX audit_log_case ON audit_log (case_id);
