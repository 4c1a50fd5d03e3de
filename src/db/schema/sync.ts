export const SYNC_SCHEMA = `
  -- Changes that the server has not applied. The queued ones are pushed in sequence order.
  CREATE TABLE local_changes (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    entity TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    op TEXT NOT NULL,
    payload TEXT,
    origin TEXT NOT NULL CHECK (origin IN ('user', 'derived', 'recovery')),
    modified_at TEXT NOT NULL,
    record_label TEXT, -- The record's title or name, which outlives the record's row.
    state TEXT NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'failed', 'replaced')),
    attempts INTEGER NOT NULL DEFAULT 0,
    last_error TEXT,
    last_error_message TEXT
  );
  CREATE INDEX local_changes_by_record ON local_changes (entity, entity_id);
  CREATE INDEX local_changes_by_state ON local_changes (state, sequence);

  -- This device's recent updates and deletions that the server applied, less what later ones
  -- superseded. They reveal an edit that a restore of the server has undone.
  CREATE TABLE applied_changes (
    id TEXT PRIMARY KEY,
    entity TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    body TEXT NOT NULL,
    applied_at TEXT, -- The server's time at the next pull, since the device's clock may be wrong.
    is_overwritten INTEGER NOT NULL DEFAULT 0 -- The feed delivered the record without its effect.
  );
  CREATE INDEX applied_changes_by_record ON applied_changes (entity, entity_id);
  CREATE INDEX applied_changes_by_time ON applied_changes (applied_at);
  CREATE INDEX applied_changes_by_state ON applied_changes (is_overwritten);

  -- The last server record behind each visible record that has queued or failed changes.
  CREATE TABLE server_records (
    entity TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    body TEXT, -- NULL while the server lacks the record.
    PRIMARY KEY (entity, entity_id)
  );

  -- Records held in a version that the feed has yet to deliver. Those left when the feed has
  -- caught up were lost in a restore of the server.
  CREATE TABLE unconfirmed_records (
    entity TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    older_body TEXT, -- The older version that the feed delivered instead, if any.
    PRIMARY KEY (entity, entity_id)
  );

  -- Records whose latest version this release cannot read.
  CREATE TABLE unreadable_records (
    entity TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    PRIMARY KEY (entity, entity_id)
  ) WITHOUT ROWID;

  CREATE TABLE sync_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    change_token TEXT,
    clock_offset_ms INTEGER NOT NULL DEFAULT 0, -- Server time minus device time.
    last_sync_at TEXT,
    library_found INTEGER NOT NULL DEFAULT 0,
    is_recovering INTEGER NOT NULL DEFAULT 0,
    received_count INTEGER DEFAULT 0, -- NULL once the first sync has caught up.
    remaining_count INTEGER NOT NULL DEFAULT 0
  );
  INSERT INTO sync_state (id) VALUES (1);
`;
