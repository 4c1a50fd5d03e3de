import type { SqlReader } from '@/db/database';
import { convertHexToLab } from '@/images/lab';
import type { SqlValue } from '@/services/types';

import { listCellsWithin } from './colorCells';

export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

/** A palette color at this CIE76 distance from a query color, or farther, adds nothing. */
const MAX_DELTA_E = 30;
/** Scores are summed as integers, so that equal palettes tie in any order of addition. */
const SCORE_SCALE = 1e9;

function selectScores(color: string): SqlFragment {
  const lab = convertHexToLab(color);
  return {
    sql: `SELECT sort_key, CAST(weight * (1 - delta_e / ${MAX_DELTA_E}) * ${SCORE_SCALE} AS INTEGER) AS score
          FROM (
            SELECT sort_key, weight, sqrt(pow(l - ?, 2) + pow(a - ?, 2) + pow(b - ?, 2)) AS delta_e
            FROM capture_colors WHERE cell IN (SELECT value FROM json_each(?))
          )
          WHERE delta_e < ${MAX_DELTA_E} AND weight > 0`,
    parameters: [lab.l, lab.a, lab.b, JSON.stringify(listCellsWithin(lab, MAX_DELTA_E))],
  };
}

/**
 * Returns the sort keys of the captures with a positive score for `colors`, best first and newest
 * first among equals. `candidates`, if given, selects the only sort keys to consider.
 */
export async function rankByColors(
  reader: SqlReader,
  colors: readonly string[],
  candidates: SqlFragment | null,
): Promise<number[]> {
  const scores = colors.map(selectScores);
  const [row] = await reader.query<{ sort_keys: string }>(
    `SELECT json_group_array(sort_key) AS sort_keys FROM (
       SELECT sort_key FROM (${scores.map(({ sql }) => sql).join(' UNION ALL ')})
       ${candidates ? `WHERE +sort_key IN (${candidates.sql})` : ''}
       GROUP BY sort_key ORDER BY sum(score) DESC, sort_key DESC
     )`,
    [...scores.flatMap(({ parameters }) => parameters), ...(candidates?.parameters ?? [])],
  );
  return JSON.parse(row?.sort_keys ?? '[]') as number[];
}
