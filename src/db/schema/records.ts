export const RECORDS_SCHEMA = `
  -- Every visible record as JSON, deleted ones included. The other tables here are derived from it.
  CREATE TABLE records (
    entity TEXT NOT NULL,
    id TEXT NOT NULL,
    sort_key INTEGER, -- Set while the record is a capture that is not deleted.
    body TEXT NOT NULL,
    UNIQUE (entity, id)
  );
  CREATE INDEX deleted_captures ON records (id) WHERE entity = 'capture' AND sort_key IS NULL;
  CREATE INDEX canvas_items_by_board ON records (body ->> 'boardId') WHERE entity = 'canvasItem';
  CREATE INDEX canvas_items_by_capture ON records (body ->> 'captureId') WHERE entity = 'canvasItem';

  -- What a tile shows, for each capture that is not deleted. sort_key ascends with created_at.
  CREATE TABLE captures (
    sort_key INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    kind TEXT NOT NULL,
    title TEXT,
    created_at TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    asset_ref TEXT,
    thumb_ref TEXT,
    blurhash TEXT,
    dominant_color TEXT,
    is_favorite INTEGER NOT NULL,
    site_domain TEXT,
    source_url TEXT
  );

  -- A facet is a named set of captures, such as 'inbox', 'site:example.com' or 'tag:ID'.
  CREATE TABLE facets (
    facet_id INTEGER PRIMARY KEY,
    key TEXT NOT NULL UNIQUE,
    capture_count INTEGER NOT NULL
  );
  CREATE TABLE facet_members (
    facet_id INTEGER NOT NULL,
    sort_key INTEGER NOT NULL,
    PRIMARY KEY (facet_id, sort_key)
  ) WITHOUT ROWID;
`;
