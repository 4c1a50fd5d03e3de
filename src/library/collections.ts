/** A browsable set of captures. The same string appears in routes and in `SavedSearch.scope`. */
export type Collection = BuiltInCollection | `board:${string}` | `site:${string}`;

export const BUILT_IN_COLLECTIONS = ['inbox', 'all', 'favorites', 'links'] as const;
export type BuiltInCollection = (typeof BUILT_IN_COLLECTIONS)[number];

/** Returns null when `text` names no kind of collection. */
export function parseCollection(text: string | null | undefined): Collection | null {
  const isBuiltIn = BUILT_IN_COLLECTIONS.some((collection) => collection === text);
  return isBuiltIn || /^(board|site):./.test(text ?? '') ? (text as Collection) : null;
}

export function getCollectionBoardId(collection: Collection): string | null {
  return collection.startsWith('board:') ? collection.slice('board:'.length) : null;
}

export function getCollectionSiteDomain(collection: Collection): string | null {
  return collection.startsWith('site:') ? collection.slice('site:'.length) : null;
}

/** The captures of `collection` that match `text` and `colors`. An empty filter matches all. */
export interface CaptureQuery {
  collection: Collection;
  text: string;
  /** Up to three `#rrggbb` colors. With any, results are ordered by score instead of `order`. */
  colors: readonly string[];
  order: 'newest' | 'oldest';
}

export function createCaptureQuery(fields: Partial<CaptureQuery> = {}): CaptureQuery {
  return { collection: 'all', text: '', colors: [], order: 'newest', ...fields };
}
