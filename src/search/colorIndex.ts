import type { PaletteColor } from '@/api/records';
import type { Transaction } from '@/db/database';
import { convertHexToLab } from '@/images/lab';

import { getCell } from './colorCells';

export interface IndexedPalette {
  sortKey: number;
  palette: readonly PaletteColor[];
}

function serializeColorRows(palettes: readonly IndexedPalette[]): string {
  return JSON.stringify(
    palettes.flatMap(({ sortKey, palette }) =>
      palette.map(({ hex, weight }, paletteIndex) => {
        const lab = convertHexToLab(hex);
        return [getCell(lab), sortKey, paletteIndex, lab.l, lab.a, lab.b, weight];
      }),
    ),
  );
}

export async function addPalettes(
  transaction: Transaction,
  palettes: readonly IndexedPalette[],
): Promise<void> {
  if (palettes.length === 0) return;
  await transaction.query(
    `INSERT INTO capture_colors
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6
     FROM json_each(?)`,
    [serializeColorRows(palettes)],
  );
}

export async function removePalettes(
  transaction: Transaction,
  palettes: readonly IndexedPalette[],
): Promise<void> {
  if (palettes.length === 0) return;
  await transaction.query(
    `DELETE FROM capture_colors
     WHERE (cell, sort_key) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [serializeColorRows(palettes)],
  );
}
