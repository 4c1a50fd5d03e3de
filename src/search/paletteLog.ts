import type { PaletteColor } from '@/api/records';
import type { SqlReader, Transaction } from '@/db/database';

/** For each color, its 0xrrggbb value followed by its weight. */
type PackedPalette = number[];

export type PaletteLogEntry = [entryId: number, sortKey: number, palette: PackedPalette];

/** Logs each palette as the current one of its sort key. An empty palette removes the earlier one. */
export async function appendPalettes(
  transaction: Transaction,
  palettes: readonly { sortKey: number; palette: readonly PaletteColor[] }[],
): Promise<void> {
  if (palettes.length === 0) return;
  const rows = palettes.map(({ sortKey, palette }) => {
    const packedPalette: PackedPalette = [];
    for (const { hex, weight } of palette) packedPalette.push(parseInt(hex.slice(1), 16), weight);
    return [sortKey, packedPalette];
  });
  await transaction.query(
    'INSERT OR REPLACE INTO palette_log (sort_key, palette) SELECT value ->> 0, value -> 1 FROM json_each(?)',
    [JSON.stringify(rows)],
  );
}

/** Returns up to `limit` entries that follow `entryId`, in order. */
export async function readPalettesAfter(
  reader: SqlReader,
  entryId: number,
  limit: number,
): Promise<PaletteLogEntry[]> {
  const [row] = await reader.query<{ entries: string | null }>(
    `SELECT group_concat('[' || entry_id || ',' || sort_key || ',' || palette || ']') AS entries
     FROM (SELECT * FROM palette_log WHERE entry_id > ? ORDER BY entry_id LIMIT ?)`,
    [entryId, limit],
  );
  return JSON.parse(`[${row?.entries ?? ''}]`) as PaletteLogEntry[];
}
