export const SEARCH_SCHEMA = `
  -- The rowid is the capture's sort_key, so matches come out in date order without a sort.
  CREATE VIRTUAL TABLE capture_text USING fts5 (
    text,
    content = '',
    contentless_delete = 1,
    detail = none,
    prefix = '1 2 3',
    tokenize = 'ascii'
  );
  -- Fewer merges make a first sync faster. Its segments do not overlap, so queries barely notice.
  INSERT INTO capture_text (capture_text, rank) VALUES ('automerge', 16), ('crisismerge', 32);
  CREATE VIRTUAL TABLE capture_tokens USING fts5vocab (capture_text, instance);

  -- The latest palette of each sort_key, in order of change, so that the color index in memory
  -- catches up by reading the entries after the last one that it has.
  CREATE TABLE palette_log (
    entry_id INTEGER PRIMARY KEY AUTOINCREMENT,
    sort_key INTEGER NOT NULL UNIQUE,
    palette TEXT NOT NULL
  );

  -- Local to the device. The rowid ascends with the time of last use.
  CREATE TABLE recent_searches (
    key TEXT NOT NULL UNIQUE,
    query TEXT NOT NULL
  );
`;
