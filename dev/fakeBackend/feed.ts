import type { Capture } from '@/api/records';
import type { ChangePage, DeletedCapturePage } from '@/api/responses';
import { parseJsonOrNull } from '@/api/errors';

import { HttpError, type FakeLibrary, type StoredRecord } from './library';

const GROUP_BY_ENTITY = { board: 0, tag: 0, savedSearch: 0, capture: 1, canvasItem: 2 };
const DELETED_GROUP = 3;

/** The group, the negated time of creation and the sequence, compared in this order. */
type Rank = [number, number, number];

interface Position {
  sequence: number;
  /** The log's last position when the page was read, and its random value. */
  head: number;
  nonce: string | undefined;
  /** Set during a first sync: the last delivered of the records at or before `sequence`. */
  rank?: Rank;
}

function getRank({ entity, record, sequence }: StoredRecord): Rank {
  const createdAt = entity === 'capture' ? Date.parse((record as Capture).createdAt) : 0;
  return [record.deleted ? DELETED_GROUP : GROUP_BY_ENTITY[entity], -createdAt || 0, sequence];
}

function compareRanks(first: Rank, second: Rank): number {
  return first[0] - second[0] || first[1] - second[1] || first[2] - second[2];
}

function parseToken({ log }: FakeLibrary, token: string | undefined): Position {
  const head = log.length - 1;
  if (!token) return { sequence: head, head, nonce: log[head], rank: [-1, 0, 0] };
  const position = parseJsonOrNull(Buffer.from(token, 'base64url').toString()) as Position | null;
  if (position?.nonce && log[position.head] === position.nonce) return position;
  throw new HttpError(410, 'token_expired', 'token does not name an entry of the change log.');
}

export function readFeedPage(
  library: FakeLibrary,
  token: string | undefined,
  limit: number,
): ChangePage {
  const { sequence, rank } = parseToken(library, token);
  const records = [...library.records.values()];
  const olderRecords = records
    .filter(
      (stored) => rank && stored.sequence <= sequence && compareRanks(getRank(stored), rank) > 0,
    )
    .sort((first, second) => compareRanks(getRank(first), getRank(second)));
  const newerRecords = records
    .filter((stored) => stored.sequence > sequence)
    .sort((first, second) => first.sequence - second.sequence);
  const page = [...olderRecords, ...newerRecords].slice(0, limit);
  const remainingCount = olderRecords.length + newerRecords.length - page.length;

  const last = page.at(-1);
  const position: Position = {
    sequence: Math.max(sequence, last?.sequence ?? 0),
    head: library.log.length - 1,
    nonce: library.log.at(-1),
    rank: last && page.length < olderRecords.length ? getRank(last) : undefined,
  };
  return {
    changes: page.map(({ entity, record }) => ({ entity, record })),
    token: Buffer.from(JSON.stringify(position)).toString('base64url'),
    hasMore: remainingCount > 0,
    remainingCount,
    serverTime: new Date().toISOString(),
  };
}

/** The fake erases nothing and lists every deleted capture on one page. */
export function listDeletedCaptures({ records }: FakeLibrary): DeletedCapturePage {
  const captures = [...records.values()]
    .filter(({ entity, record }) => entity === 'capture' && record.deleted)
    .sort((first, second) => second.sequence - first.sequence)
    .map(({ record }) => record as Capture);
  return { captures, nextCursor: null };
}
