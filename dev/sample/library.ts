import { readFile } from 'node:fs/promises';

import type { Board, CanvasItem, Capture, SavedSearch, Tag } from '@/api/records';
import { deriveTagId } from '@/library/derivedIds';

import type { BoardName } from './design';
import { getSampleId } from './ids';
import { buildMoodboardItems } from './moodboard';
import { LIBRARY_PATH } from './paths';

export interface SampleLibrary {
  captures: Capture[];
  boards: Board[];
  canvasItems: CanvasItem[];
  tags: Tag[];
  savedSearches: SavedSearch[];
}

const MODIFIED_AT = '2026-01-05T09:00:00.000Z';

const BOARDS: { name: BoardName; type: Board['type'] }[] = [
  { name: 'Moodboard', type: 'canvas' },
  { name: 'Mobile UI', type: 'grid' },
  { name: 'Landscapes', type: 'grid' },
];

const SAVED_SEARCHES: Pick<SavedSearch, 'name' | 'query' | 'colors'>[] = [
  { name: 'Onboarding', query: 'onboarding', colors: [] },
  { name: 'Golden tones', query: '', colors: ['#e2762d', '#f2b81f'] },
  { name: 'Charts', query: 'charts', colors: [] },
  { name: 'Red posters', query: 'poster', colors: ['#cb3427'] },
];

export function buildLibrary(captures: Capture[], tagNames: string[]): SampleLibrary {
  const state = { modifiedAt: MODIFIED_AT, deleted: false };
  return {
    captures: captures.toSorted((left, right) => right.createdAt.localeCompare(left.createdAt)),
    boards: BOARDS.map((board, sortIndex) => ({
      id: getSampleId('board', board.name),
      ...board,
      syncEnabled: true,
      sortIndex,
      ...state,
    })),
    canvasItems: buildMoodboardItems(captures, MODIFIED_AT),
    tags: [...new Set(tagNames)].sort().map((name) => ({ id: deriveTagId(name), name, ...state })),
    savedSearches: SAVED_SEARCHES.map((search, index) => ({
      id: getSampleId('savedSearch', search.name),
      ...search,
      scope: null,
      createdAt: `2026-01-0${index + 1}T09:00:00.000Z`,
      ...state,
    })),
  };
}

export async function readLibrary(): Promise<SampleLibrary> {
  return JSON.parse(await readFile(LIBRARY_PATH, 'utf8'));
}
