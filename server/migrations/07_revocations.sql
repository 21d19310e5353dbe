-- One row, which changes whenever a caller may have lost their rights. The writer watches it, so
-- that the server forgets the callers that it has checked.
CREATE TABLE revocations (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  count INTEGER NOT NULL
) STRICT;
INSERT INTO revocations (id, count) VALUES (1, 0);

CREATE TRIGGER revoke_session AFTER DELETE ON sessions BEGIN
  UPDATE revocations SET count = count + 1 WHERE id = 1;
END;
CREATE TRIGGER revoke_child AFTER DELETE ON children BEGIN
  UPDATE revocations SET count = count + 1 WHERE id = 1;
END;
