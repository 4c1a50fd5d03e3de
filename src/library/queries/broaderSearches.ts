import type { Database } from '@/db/database';

import type { CaptureQuery } from '../collections';
import { hasSearchFilters, splitWords } from '../searchQueries';
import { countCaptures } from './captureLists';

/** Bounds the number of counts that a pasted paragraph starts. */
const MAX_REMOVABLE_WORD_COUNT = 6;

type Candidate = { query: CaptureQuery } & (
  { removedFilter: 'scope' | 'colors' } | { removedFilter: 'word'; word: string }
);

/** A query with one filter fewer than another, and the number of its results. */
export type BroaderSearch = Candidate & { captureCount: number };

/** Returns the ways to remove one filter from `query` that give results. */
export async function listBroaderSearches(
  database: Database,
  query: CaptureQuery,
): Promise<BroaderSearch[]> {
  const searches = await Promise.all(
    listCandidates(query)
      .filter((candidate) => hasSearchFilters(candidate.query))
      .map(async (candidate) => ({
        ...candidate,
        captureCount: await countCaptures(database, candidate.query),
      })),
  );
  return searches.filter(({ captureCount }) => captureCount > 0);
}

function listCandidates(query: CaptureQuery): Candidate[] {
  const candidates: Candidate[] = [];
  if (query.collection !== 'all') {
    candidates.push({ removedFilter: 'scope', query: { ...query, collection: 'all' } });
  }
  // Colors combine with OR, so removing only one of several cannot add a result.
  if (query.colors.length > 0) {
    candidates.push({ removedFilter: 'colors', query: { ...query, colors: [] } });
  }
  const words = [...new Set(splitWords(query.text))];
  for (const word of words.slice(-MAX_REMOVABLE_WORD_COUNT)) {
    const text = words.filter((other) => other !== word).join(' ');
    candidates.push({ removedFilter: 'word', word, query: { ...query, text } });
  }
  return candidates;
}
