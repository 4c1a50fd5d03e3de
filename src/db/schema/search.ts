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

  -- Palette colors in CIELAB, clustered by the cube of that space which contains them.
  CREATE TABLE capture_colors (
    cell INTEGER NOT NULL,
    sort_key INTEGER NOT NULL,
    palette_index INTEGER NOT NULL,
    l REAL NOT NULL,
    a REAL NOT NULL,
    b REAL NOT NULL,
    weight REAL NOT NULL,
    PRIMARY KEY (cell, sort_key, palette_index)
  ) WITHOUT ROWID;
`;
