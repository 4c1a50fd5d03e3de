import type { SqlConnection } from '@/services/types';

import { DEVICE_SCHEMA } from './schema/device';
import { RECORDS_SCHEMA } from './schema/records';
import { SEARCH_SCHEMA } from './schema/search';
import { SYNC_SCHEMA } from './schema/sync';

/** The script at index `n` upgrades schema version `n`. Append only: released scripts are fixed. */
const MIGRATIONS = [RECORDS_SCHEMA + SEARCH_SCHEMA + SYNC_SCHEMA + DEVICE_SCHEMA];

/** Applies each missing migration together with its version number, in one transaction. */
export async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `The database has schema version ${storedVersion}, but this release reads up to version ${MIGRATIONS.length}`,
    );
  }
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await connection.executeScript(
      `BEGIN IMMEDIATE; ${script}; PRAGMA user_version = ${index + 1}; COMMIT;`,
    );
  }
}
