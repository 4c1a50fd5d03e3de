import type { SqlReader } from '@/db/database';

const FROM_DELETED_CAPTURES = `
  FROM records INDEXED BY deleted_captures WHERE entity = 'capture' AND sort_key IS NULL`;

export function listDeletedCaptures(
  reader: SqlReader,
): Promise<{ id: string; modifiedAt: string }[]> {
  return reader.query(`SELECT id, body ->> 'modifiedAt' AS modifiedAt ${FROM_DELETED_CAPTURES}`);
}

/** Returns those of `assetRefs` that no stored capture names, deleted or not. */
export async function filterUnusedAssetRefs(
  reader: SqlReader,
  assetRefs: readonly string[],
): Promise<string[]> {
  if (assetRefs.length === 0) return [];
  const rows = await reader.query<{ asset_ref: string }>(
    `SELECT asset_ref FROM (
       SELECT asset_ref FROM captures
       UNION ALL
       SELECT body ->> 'assetRef' ${FROM_DELETED_CAPTURES}
     )
     WHERE asset_ref IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(assetRefs)],
  );
  const usedRefs = new Set(rows.map((row) => row.asset_ref));
  return assetRefs.filter((assetRef) => !usedRefs.has(assetRef));
}
