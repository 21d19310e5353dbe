-- All that a save changes moves into the row of its cells, so that it writes one page, not three.

CREATE TABLE versioned_cells (
  story_seq INTEGER PRIMARY KEY REFERENCES stories (seq) ON DELETE CASCADE,
  -- Rises with every change that the author's tablets should fetch.
  version INTEGER NOT NULL DEFAULT 0,
  updated_at INTEGER NOT NULL,
  -- The ids of the latest batches and submits, on their way to story_requests. Zeros are free places.
  recent_requests BLOB NOT NULL DEFAULT (zeroblob(128)),
  -- Every cell but the drawings, as one JSON object, perhaps followed by spaces.
  cells TEXT NOT NULL
) STRICT;
INSERT INTO versioned_cells (story_seq, version, updated_at, cells)
SELECT seq, version, updated_at, cells FROM story_cells CROSS JOIN stories ON seq = story_seq;
DROP TABLE story_cells;
ALTER TABLE versioned_cells RENAME TO story_cells;

DROP VIEW story_cards;
ALTER TABLE stories DROP COLUMN version;
ALTER TABLE stories DROP COLUMN updated_at;

-- What lists show of a readable story, in the order that StoryCard reads it.
CREATE VIEW story_cards AS
SELECT viewer_id, seq, story.id, child_id, story.account_id,
  author.id AS author_id, nickname, avatar_color, avatar_kind,
  title, genre, theme, language, page_count, cover_id, like_count, approved_at,
  status, visibility, decline_note, held, hidden, submitted_at
FROM readable_stories story CROSS JOIN children author ON author.id = child_id;
