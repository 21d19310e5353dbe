-- Who knows whom: requests, friendships, a parent's yes to a person, and blocks.

CREATE TABLE friend_requests (
  id BLOB PRIMARY KEY,
  from_id BLOB NOT NULL REFERENCES children ON DELETE CASCADE,
  to_id BLOB NOT NULL REFERENCES children ON DELETE CASCADE,
  status TEXT NOT NULL,
  -- The parent who has yet to answer. The receiving one may still do so after the child accepted.
  waits_for BLOB REFERENCES accounts ON DELETE CASCADE,
  created_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX friend_requests_from ON friend_requests (from_id, to_id);
CREATE INDEX friend_requests_to ON friend_requests (to_id);
CREATE INDEX friend_requests_waiting ON friend_requests (waits_for) WHERE waits_for IS NOT NULL;

-- A family that was told no. It is kept by account, so that a new profile cannot ask again.
CREATE TABLE rejections (
  child_id BLOB NOT NULL REFERENCES children ON DELETE CASCADE,
  account_id BLOB NOT NULL REFERENCES accounts ON DELETE CASCADE,
  rejected_at INTEGER NOT NULL,
  PRIMARY KEY (child_id, account_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX rejections_account ON rejections (account_id);

-- One row in each direction.
CREATE TABLE friendships (
  child_id BLOB NOT NULL REFERENCES children ON DELETE CASCADE,
  friend_id BLOB NOT NULL REFERENCES children ON DELETE CASCADE,
  since INTEGER NOT NULL,
  PRIMARY KEY (child_id, friend_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX friendships_friend ON friendships (friend_id);

-- The parent of `child_id` has said yes to `other_id` as a person.
CREATE TABLE parent_yeses (
  child_id BLOB NOT NULL REFERENCES children ON DELETE CASCADE,
  other_id BLOB NOT NULL REFERENCES children ON DELETE CASCADE,
  PRIMARY KEY (child_id, other_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX parent_yeses_other ON parent_yeses (other_id);

-- A block covers two families, so it outlives both of the profiles that it was made between.
CREATE TABLE blocks (
  id BLOB PRIMARY KEY,
  account_id BLOB NOT NULL REFERENCES accounts ON DELETE CASCADE,
  child_id BLOB REFERENCES children ON DELETE SET NULL,
  blocked_id BLOB REFERENCES children ON DELETE SET NULL,
  -- The blocked child as they were then. Null if their family had blocked this one first.
  nickname TEXT,
  avatar_color TEXT,
  avatar_kind TEXT,
  by_parent INTEGER NOT NULL,
  created_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE UNIQUE INDEX blocks_child ON blocks (child_id, blocked_id);
CREATE INDEX blocks_account ON blocks (account_id);
CREATE INDEX blocks_blocked ON blocks (blocked_id);

-- A block as each side meets it. The two children are named only when they are siblings.
CREATE TABLE block_sides (
  block_id BLOB NOT NULL REFERENCES blocks ON DELETE CASCADE,
  account_id BLOB NOT NULL REFERENCES accounts ON DELETE CASCADE,
  other_account_id BLOB NOT NULL REFERENCES accounts ON DELETE CASCADE,
  child_id BLOB,
  other_id BLOB
) STRICT;
CREATE INDEX block_sides_block ON block_sides (block_id);
CREATE INDEX block_sides_account ON block_sides (account_id, other_account_id);
CREATE INDEX block_sides_other ON block_sides (other_account_id);

-- A deleted child's name leaves others' lists, and a block between siblings has nobody left to cover.
CREATE TRIGGER forget_child_in_blocks BEFORE DELETE ON children BEGIN
  UPDATE blocks SET nickname = NULL, avatar_color = NULL, avatar_kind = NULL WHERE blocked_id = old.id;
  DELETE FROM blocks WHERE id IN
    (SELECT block_id FROM block_sides WHERE account_id = old.account_id AND child_id = old.id);
END;

-- Every two children whom a block keeps apart, in both directions.
CREATE VIEW blocked_pairs AS
SELECT child.id AS child_id, other.id AS other_id
FROM children child
CROSS JOIN block_sides side ON side.account_id = child.account_id
CROSS JOIN children other ON other.account_id = side.other_account_id
WHERE side.child_id IS NULL OR (side.child_id = child.id AND side.other_id = other.id);

-- What a child has reported, and so no longer sees. It outlives the report and its snapshot.
CREATE TABLE hidden_from (
  child_id BLOB NOT NULL REFERENCES children ON DELETE CASCADE,
  target_id BLOB NOT NULL,
  PRIMARY KEY (child_id, target_id)
) STRICT, WITHOUT ROWID;

-- Children whom other families cannot see or hear from: a profile that reports or a moderator
-- hid, and every child of a family whose sharing is suspended.
CREATE TABLE hidden_children (
  child_id BLOB NOT NULL REFERENCES children ON DELETE CASCADE,
  cause TEXT NOT NULL CHECK (cause IN ('profile', 'suspension')),
  PRIMARY KEY (child_id, cause)
) STRICT, WITHOUT ROWID;

-- Whom a child may see and hear from. Every list of people or their words asks this view.
CREATE VIEW visible_children AS
SELECT viewer.id AS viewer_id, other.*
FROM children viewer
CROSS JOIN children other
WHERE other.id = viewer.id OR (
  NOT EXISTS (SELECT 1 FROM blocked_pairs WHERE child_id = viewer.id AND other_id = other.id)
  AND NOT EXISTS (SELECT 1 FROM hidden_from WHERE child_id = viewer.id AND target_id = other.id)
  AND (other.account_id = viewer.account_id
    OR NOT EXISTS (SELECT 1 FROM hidden_children WHERE child_id = other.id))
);

-- One row, written at each start: the settings that the views need.
CREATE TABLE operator_settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  explore TEXT NOT NULL CHECK (explore IN ('on', 'read_only', 'off'))
) STRICT;
