import { createStore, type StoreApi } from 'zustand';

import type { Database } from '@/db/database';
import type { CaptureQuery } from '@/library/collections';

import {
  readNextPage,
  readPreviousPage,
  readWindowAt,
  rereadWindow,
  trimWindow,
  type TileWindow,
} from './readWindow';

/** Asks the list to scroll to the result at `index`. Each request is a new object. */
export interface ScrollRequest {
  index: number;
}

export interface PagerState {
  /** Null until the first query has loaded. Afterwards it stays until the next one has. */
  window: TileWindow | null;
  scrollRequest: ScrollRequest | null;
  /** A read failed. Nothing more is loaded until the next `show`. */
  hasFailed: boolean;
}

/** Each promise resolves when the pager has no more work, and none rejects. */
export interface Pager {
  store: StoreApi<PagerState>;
  show(query: CaptureQuery, index: number): Promise<void>;
  /** Returns whether a `show` has yet to replace the window. */
  isShowPending(): boolean;
  refresh(isAtTop: () => boolean): Promise<void>;
  loadNext(): Promise<void>;
  loadPrevious(): Promise<void>;
  /** Frees the pages that lie outside the results from `startIndex` to `lastIndex`. */
  trim(startIndex: number, lastIndex: number): Promise<void>;
}

type Task = (state: PagerState) => Promise<Partial<PagerState>>;

/** Runs one read at a time. Of the waiting requests of one kind, only the latest is run. */
export function createPager(database: Database): Pager {
  const store = createStore<PagerState>(() => ({
    window: null,
    scrollRequest: null,
    hasFailed: false,
  }));
  const waitingTasks = new Map<keyof Pager, Task>();
  let runningKind: keyof Pager | null = null;
  let completion: Promise<void> | null = null;

  async function runTasks(): Promise<void> {
    // Iterating a Map also visits the entries that are added meanwhile.
    for (const [kind, task] of waitingTasks) {
      waitingTasks.delete(kind);
      runningKind = kind;
      const changes = await task(store.getState()).catch(() => ({ hasFailed: true }));
      if (kind === 'show' || !waitingTasks.has('show')) store.setState(changes);
    }
    runningKind = completion = null;
  }

  function enqueueTask(kind: keyof Pager, task: Task): Promise<void> {
    waitingTasks.set(kind, task);
    return (completion ??= runTasks());
  }

  function enqueueUpdate(
    kind: keyof Pager,
    update: (window: TileWindow) => TileWindow | Promise<TileWindow>,
  ): Promise<void> {
    return enqueueTask(kind, async ({ window, hasFailed }) =>
      window && !hasFailed ? { window: await update(window) } : {},
    );
  }

  return {
    store,
    show(query, index) {
      waitingTasks.clear();
      return enqueueTask('show', async () => ({
        window: await readWindowAt(database, query, index),
        scrollRequest: { index },
        hasFailed: false,
      }));
    },
    isShowPending: () => runningKind === 'show' || waitingTasks.has('show'),
    refresh: (isAtTop) =>
      enqueueUpdate('refresh', (window) => rereadWindow(database, window, isAtTop())),
    loadNext: () => enqueueUpdate('loadNext', (window) => readNextPage(database, window)),
    loadPrevious: () =>
      enqueueUpdate('loadPrevious', (window) => readPreviousPage(database, window)),
    trim: (startIndex, lastIndex) =>
      enqueueUpdate('trim', (window) => trimWindow(window, startIndex, lastIndex)),
  };
}
