-- Stories, their cells, and the one rule of who may read them.

CREATE TABLE stories (
  -- The key of the story's other tables: it is small, and keeps new stories together on disk.
  seq INTEGER PRIMARY KEY,
  id BLOB NOT NULL UNIQUE,
  child_id BLOB NOT NULL REFERENCES children (id) ON DELETE CASCADE,
  account_id BLOB NOT NULL,
  -- Rises with every change that the author's tablets should fetch.
  version INTEGER NOT NULL DEFAULT 0,
  status TEXT NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'pending', 'approved')),
  visibility TEXT NOT NULL DEFAULT 'friends' CHECK (visibility IN ('family', 'friends', 'everyone')),
  submission_id BLOB,
  decline_note TEXT,
  -- The ids of the friends whom the latest review screen named, as JSON.
  named_friends TEXT NOT NULL DEFAULT '[]',
  -- Made past the free plan's one story.
  over_limit INTEGER NOT NULL DEFAULT 0,
  -- The approved version has flagged words that no moderator has cleared.
  held INTEGER NOT NULL DEFAULT 0,
  -- The approved version has freehand strokes that no moderator has cleared.
  freehand_unchecked INTEGER NOT NULL DEFAULT 0,
  -- By reports or by a moderator. Only a moderator undoes it.
  hidden INTEGER NOT NULL DEFAULT 0,
  images_used INTEGER NOT NULL DEFAULT 0 CHECK (images_used BETWEEN 0 AND 9),
  like_count INTEGER NOT NULL DEFAULT 0,
  saved_count INTEGER NOT NULL DEFAULT 0,
  saved_bytes INTEGER NOT NULL DEFAULT 0,
  -- The room that its cells take, in whole blocks, and its approved cells.
  cell_bytes INTEGER NOT NULL DEFAULT 0,
  -- What lists show, copied from the cells by each sync that changes it.
  title TEXT NOT NULL DEFAULT '',
  genre TEXT NOT NULL DEFAULT 'fairy_tale',
  theme TEXT NOT NULL DEFAULT 'friendship',
  language TEXT NOT NULL DEFAULT 'en',
  page_count INTEGER NOT NULL DEFAULT 1,
  cover_id BLOB,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  submitted_at INTEGER,
  approved_at INTEGER,
  -- The approved version's CardFace, as JSON.
  face TEXT
) STRICT;
CREATE INDEX stories_by_child ON stories (child_id, status, approved_at, id);
-- It holds all that Explore asks of a story, so a page is one short walk along it.
CREATE INDEX stories_for_everyone ON stories (approved_at, id,
    child_id, account_id, status, visibility, hidden, held, freehand_unchecked, like_count, cover_id, face)
  WHERE status = 'approved' AND visibility = 'everyone';
CREATE INDEX stories_for_everyone_by_genre ON stories (genre, approved_at, id)
  WHERE status = 'approved' AND visibility = 'everyone';
CREATE TRIGGER count_story_bytes AFTER UPDATE OF cell_bytes, saved_bytes ON stories BEGIN
  UPDATE accounts
  SET story_bytes = story_bytes + new.cell_bytes + new.saved_bytes - old.cell_bytes - old.saved_bytes
  WHERE id = new.account_id;
END;
CREATE TRIGGER uncount_story_bytes AFTER DELETE ON stories BEGIN
  UPDATE accounts SET story_bytes = story_bytes - old.cell_bytes - old.saved_bytes WHERE id = old.account_id;
END;

-- Every cell but the drawings, as one JSON object: a story is read or saved in one step.
CREATE TABLE story_cells (
  story_seq INTEGER PRIMARY KEY REFERENCES stories (seq) ON DELETE CASCADE,
  cells TEXT NOT NULL
) STRICT;

-- A drawing can be twenty times its story's words, so typing does not rewrite it.
CREATE TABLE drawings (
  story_seq INTEGER NOT NULL REFERENCES stories (seq) ON DELETE CASCADE,
  page_id BLOB NOT NULL,
  drawing TEXT NOT NULL,
  PRIMARY KEY (story_seq, page_id)
) STRICT;

-- The cells that were approved, kept from reopening until the next approval, to show what changed.
CREATE TABLE approved_cells (
  story_seq INTEGER PRIMARY KEY REFERENCES stories (seq) ON DELETE CASCADE,
  cells TEXT NOT NULL
) STRICT;
CREATE TRIGGER count_approved_cells AFTER INSERT ON approved_cells BEGIN
  UPDATE stories SET cell_bytes = cell_bytes + octet_length(new.cells) WHERE seq = new.story_seq;
END;
CREATE TRIGGER uncount_approved_cells AFTER DELETE ON approved_cells BEGIN
  UPDATE stories SET cell_bytes = cell_bytes - octet_length(old.cells) WHERE seq = old.story_seq;
END;

CREATE TABLE saved_words (
  id BLOB NOT NULL,
  story_seq INTEGER NOT NULL REFERENCES stories (seq) ON DELETE CASCADE,
  key TEXT NOT NULL,
  -- SHA-256 of the key and the value, so that the same words are saved once.
  digest BLOB NOT NULL,
  saved_at INTEGER NOT NULL,
  value TEXT NOT NULL,
  UNIQUE (story_seq, digest)
) STRICT;
CREATE TRIGGER count_saved_words AFTER INSERT ON saved_words BEGIN
  UPDATE stories SET saved_count = saved_count + 1, saved_bytes = saved_bytes + octet_length(new.key || new.value)
  WHERE seq = new.story_seq;
END;
CREATE TRIGGER uncount_saved_words AFTER DELETE ON saved_words BEGIN
  UPDATE stories SET saved_count = saved_count - 1, saved_bytes = saved_bytes - octet_length(old.key || old.value)
  WHERE seq = old.story_seq;
END;

-- Every batch and submit that has taken effect, so that none does twice.
CREATE TABLE story_requests (
  story_seq INTEGER NOT NULL REFERENCES stories (seq) ON DELETE CASCADE,
  request_id BLOB NOT NULL,
  PRIMARY KEY (story_seq, request_id)
) STRICT, WITHOUT ROWID;

-- Who may read what. Every route, list and picture asks this view, naming a viewer_id.
CREATE VIEW readable_stories AS
SELECT viewer.id AS viewer_id, story.*
FROM children viewer
-- Most viewers have no block and no report. Finding that out once spares each story three lookups.
LEFT JOIN block_sides any_block
  ON any_block.rowid = (SELECT rowid FROM block_sides WHERE account_id = viewer.account_id)
LEFT JOIN hidden_from any_report ON any_report.child_id = viewer.id
  AND any_report.target_id = (SELECT target_id FROM hidden_from WHERE child_id = viewer.id)
CROSS JOIN stories story
WHERE CASE
  WHEN story.child_id = viewer.id THEN 1
  WHEN story.status <> 'approved' OR story.visibility = 'family' OR story.hidden THEN 0
  WHEN any_block.rowid NOT NULL
    AND EXISTS (SELECT 1 FROM blocked_pairs WHERE child_id = viewer.id AND other_id = story.child_id)
    THEN 0
  WHEN any_report.child_id NOT NULL AND (
    EXISTS (SELECT 1 FROM hidden_from WHERE child_id = viewer.id AND target_id = story.id)
    OR EXISTS (SELECT 1 FROM hidden_from WHERE child_id = viewer.id AND target_id = story.child_id)
  ) THEN 0
  WHEN story.account_id IS NOT viewer.account_id AND (
    story.held
    OR story.child_id IN (SELECT child_id FROM hidden_children)
    OR (story.freehand_unchecked AND NOT EXISTS
      (SELECT 1 FROM parent_yeses WHERE child_id = viewer.id AND other_id = story.child_id))
  ) THEN 0
  WHEN story.visibility = 'everyone' AND viewer.explore_on
    AND (SELECT explore FROM operator_settings WHERE id = 1) <> 'off' THEN 1
  -- A friend whom the author no longer sees is on no list or review screen, and so must not read.
  ELSE EXISTS (SELECT 1 FROM friendships WHERE child_id = viewer.id AND friend_id = story.child_id)
    AND EXISTS (SELECT 1 FROM visible_children WHERE viewer_id = story.child_id AND id = viewer.id)
END;

-- What lists show of a readable story, in the order that StoryCard reads it.
CREATE VIEW story_cards AS
SELECT viewer_id, seq, story.id, child_id, story.account_id,
  author.id AS author_id, nickname, avatar_color, avatar_kind,
  title, genre, theme, language, page_count, cover_id, like_count, approved_at,
  status, visibility, decline_note, held, hidden, submitted_at, updated_at
FROM readable_stories story CROSS JOIN children author ON author.id = child_id;
