import { addMonths } from 'date-fns/addMonths';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';

import type { Database } from '@/db/database';
import { convertSortKeyToTime, convertTimeToSortKey } from '@/records/sortKeys';

import type { CaptureQuery } from '../collections';
import { createRepeatableResultSource, createResultSource } from './resultSets';

export interface MonthSection {
  /** The start of the month in the device's time zone, in milliseconds since the epoch. */
  startTime: number;
  /** The index of the month's first result. */
  firstIndex: number;
  captureCount: number;
}

/** Returns the months that have results, in the query's order. A color query has none. */
export async function listMonths(database: Database, query: CaptureQuery): Promise<MonthSection[]> {
  if (query.colors.length > 0) return [];
  const { sql, parameters } = createResultSource(query);
  const rows = await database.read(async (reader) => {
    const [bounds] = await reader.query<{ first_key: number | null; last_key: number }>(
      `SELECT (SELECT sort_key FROM ${sql} ORDER BY sort_key LIMIT 1) AS first_key,
         (SELECT sort_key FROM ${sql} ORDER BY sort_key DESC LIMIT 1) AS last_key`,
      [...parameters, ...parameters],
    );
    if (!bounds || bounds.first_key === null) return [];
    const keyRanges = eachMonthOfInterval({
      start: convertSortKeyToTime(bounds.first_key),
      end: convertSortKeyToTime(bounds.last_key),
    }).map((month) => [month, addMonths(month, 1)].map((date) => convertTimeToSortKey(+date)));
    const monthSource = createRepeatableResultSource(query);
    return reader.query<{ start_key: number; capture_count: number }>(
      `SELECT month.value ->> 0 AS start_key, (
         SELECT count(*) FROM ${monthSource.sql}
         AND sort_key >= month.value ->> 0 AND sort_key < month.value ->> 1
       ) AS capture_count
       FROM json_each(?) AS month`,
      [
        ...monthSource.parameters,
        JSON.stringify(query.order === 'newest' ? keyRanges.reverse() : keyRanges),
      ],
    );
  });

  let nextIndex = 0;
  return rows
    .filter((row) => row.capture_count > 0)
    .map((row) => {
      const firstIndex = nextIndex;
      nextIndex += row.capture_count;
      const startTime = convertSortKeyToTime(row.start_key);
      return { startTime, firstIndex, captureCount: row.capture_count };
    });
}
