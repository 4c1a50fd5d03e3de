export const DEVICE_SCHEMA = `
  -- One row for each complete file in the image directory. ref is an asset or one of its renditions.
  CREATE TABLE cached_images (
    ref TEXT PRIMARY KEY,
    asset_ref TEXT NOT NULL,
    byte_size INTEGER NOT NULL,
    last_used_at INTEGER NOT NULL,
    -- Set for an original that was imported on this device, which renders its own renditions.
    width INTEGER,
    height INTEGER
  ) WITHOUT ROWID;
  CREATE INDEX cached_images_by_asset ON cached_images (asset_ref);

  -- Links saved on this device whose page has not been fetched yet.
  CREATE TABLE pending_covers (
    capture_id TEXT PRIMARY KEY,
    attempt_count INTEGER NOT NULL DEFAULT 0
  );
`;
