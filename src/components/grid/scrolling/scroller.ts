import { createStore, type StoreApi } from 'zustand';

import type { Database } from '@/db/database';
import { findCaptureIndex } from '@/library/queries/captureLists';

import type { GridHandle } from '../gridRegistry';
import type { Pager, ScrollRequest } from '../paging/pager';
import { MIN_PAGE_SIZE } from '../paging/pages';
import { countArrivals, getEndIndex } from '../paging/readWindow';
import {
  findAnchorTop,
  findTile,
  getIndexBelow,
  getProgress,
  getScrollableCount,
  getTop,
  isNearTop,
  measureInWindow,
  recordAnchor,
  setTop,
  type ScrollAnchor,
  type Viewport,
} from './viewport';

/** A page loads when its edge is this many viewport heights away. */
const PRELOAD_DISTANCE = 3;
/** Greater than `PRELOAD_DISTANCE`, so that a freed page is not loaded again at once. */
const RETAINED_DISTANCE = 6;
/** The time for the list to report the offset that it was sent to. */
const SETTLE_DELAY_MS = 150;
const IDLE_DELAY_MS = 600;
/** Distant pages are freed once scrolling rests, or at once above this count. */
const MAX_PAGE_COUNT = 16;

export interface ScrollPosition {
  /** The index among all results of the first visible tile. */
  topIndex: number;
  progress: number;
  isScrolling: boolean;
  isScrubbing: boolean;
}

/** Connects a list's scroll position to the pages that are loaded. */
export interface Scroller extends GridHandle {
  position: StoreApi<ScrollPosition>;
  getViewport(): Viewport | null;
  /** Call after each new layout has been committed, and with null on unmount. */
  setViewport(viewport: Viewport | null): void;
  handleScroll(): void;
  /** Reads the loaded results again. */
  refresh(): void;
  /** Returns the index of the result that `progress`, from 0 to 1, stands for. */
  convertProgressToIndex(progress: number): number;
  scrollToIndex(index: number): void;
  setIsScrubbing(isScrubbing: boolean): void;
}

export function createScroller(database: Database, pager: Pager): Scroller {
  const position = createStore<ScrollPosition>(() => ({
    topIndex: 0,
    progress: 0,
    isScrolling: false,
    isScrubbing: false,
  }));
  let viewport: Viewport | null = null;
  let anchor: ScrollAnchor | null = null;
  let handledRequest: ScrollRequest | null = null;
  /** The result that the last jump aimed at, which counts as the top until the user scrolls. */
  let targetIndex: number | null = null;
  let settleTimer: ReturnType<typeof setTimeout> | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function refresh(): void {
    void pager.refresh(() => !viewport || isNearTop(viewport));
  }

  function freeDistantPages(current: Viewport): void {
    const top = getTop(current);
    const distance = current.height * RETAINED_DISTANCE;
    void pager.trim(getIndexBelow(current, top - distance), getIndexBelow(current, top + distance));
  }

  function loadNearbyPages(current: Viewport): void {
    const { window, layout, height } = current;
    const top = getTop(current);
    const preloadHeight = height * PRELOAD_DISTANCE;
    if (window.pages.length > MAX_PAGE_COUNT) freeDistantPages(current);
    if (top + preloadHeight > layout.height && getEndIndex(window) < window.resultCount) {
      void pager.loadNext();
    } else if (window.firstIndex >= MIN_PAGE_SIZE) {
      if (top < preloadHeight) void pager.loadPrevious();
    } else if (countArrivals(window) > 0 && isNearTop(current)) {
      refresh();
    }
  }

  /** A page that is added before a jump has settled would be offset from a stale position. */
  function updatePosition(): void {
    if (!viewport || settleTimer || position.getState().isScrubbing) return;
    anchor = recordAnchor(viewport);
    const topIndex = targetIndex ?? getIndexBelow(viewport, getTop(viewport));
    position.setState({ topIndex, progress: getProgress(viewport) });
    loadNearbyPages(viewport);
  }

  function jumpTo(top: number): void {
    const target = viewport;
    if (!target) return;
    targetIndex = null;
    setTop(target, top);
    // Android runs the command before it mounts a new layout, and limits it to the old height.
    requestAnimationFrame(() => viewport === target && setTop(target, top));
    clearTimeout(settleTimer);
    settleTimer = setTimeout(() => {
      settleTimer = undefined;
      updatePosition();
    }, SETTLE_DELAY_MS);
  }

  function jumpToLoadedIndex({ window, layout }: Viewport, index: number): void {
    const frame = layout.tiles[index - window.firstIndex];
    anchor = null;
    jumpTo(index > 0 && frame ? frame.y : -Infinity);
    targetIndex = index;
  }

  /** Freeing a page above scrolls the list, so `isScrolling` outlasts it and does not flicker. */
  function handleIdle(): void {
    idleTimer = setTimeout(() => position.setState({ isScrolling: false }), IDLE_DELAY_MS);
    if (viewport && !position.getState().isScrubbing) freeDistantPages(viewport);
  }

  return {
    position,
    refresh,
    getViewport: () => viewport,

    setViewport(nextViewport) {
      viewport = nextViewport;
      if (!viewport) {
        clearTimeout(idleTimer);
        return;
      }
      const { scrollRequest } = pager.store.getState();
      const anchorTop = anchor && findAnchorTop(viewport, anchor);
      if (scrollRequest && scrollRequest !== handledRequest) {
        handledRequest = scrollRequest;
        jumpToLoadedIndex(viewport, scrollRequest.index);
      } else if (anchorTop !== null) {
        jumpTo(anchorTop);
      } else {
        updatePosition();
      }
    },

    handleScroll() {
      if (!settleTimer) targetIndex = null;
      position.setState({ isScrolling: true });
      clearTimeout(idleTimer);
      idleTimer = setTimeout(handleIdle, IDLE_DELAY_MS);
      updatePosition();
    },

    convertProgressToIndex(progress) {
      if (!viewport) return 0;
      if (progress >= 1) return viewport.window.resultCount - 1;
      return Math.round(progress * getScrollableCount(viewport));
    },

    scrollToIndex(index) {
      if (!viewport) return;
      const { window } = viewport;
      const endIndex = getEndIndex(window);
      const fillsViewport = endIndex === window.resultCount || index + MIN_PAGE_SIZE <= endIndex;
      if (index >= window.firstIndex && fillsViewport && !pager.isShowPending()) {
        jumpToLoadedIndex(viewport, index);
      } else {
        void pager.show(window.query, index);
      }
    },

    setIsScrubbing(isScrubbing) {
      position.setState({ isScrubbing });
      if (!pager.isShowPending()) updatePosition();
    },

    async measureTile(captureId) {
      const frame = viewport && findTile(viewport, captureId);
      return viewport && frame ? measureInWindow(viewport, frame) : null;
    },

    async revealCapture(captureId) {
      if (!viewport) return;
      const { window, height, paddingBottom } = viewport;
      const frame = findTile(viewport, captureId);
      if (frame) {
        const distance = frame.y - getTop(viewport);
        const isVisible = distance > -frame.height / 2 && distance < height - paddingBottom;
        if (!isVisible) jumpTo(frame.y - (height - frame.height) / 2);
        return;
      }
      const index = await findCaptureIndex(database, window.query, captureId);
      if (index !== null) await pager.show(window.query, index);
    },
  };
}
