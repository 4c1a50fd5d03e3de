import { useState } from 'react';

import type { CaptureQuery } from '@/library/collections';
import { useLibraryQuery } from '@/stores/libraryQuery';

import { readCaptureWindow, type CaptureWindow, type WindowEntry } from './captureWindow';
import type { SlotRange } from './dragRules';
import type { PageImage } from './geometry';

/** The shape of a page without an image: that of a usual link cover. */
const PLACEHOLDER_SIZE = { width: 1200, height: 630 };

export interface Page extends WindowEntry {
  image: PageImage;
}

export interface Pager {
  current: Page;
  /** `current` and the pages beside it. */
  pages: Page[];
  slots: SlotRange;
  index: number;
  totalCount: number;
  /** Makes the page in `slot` the current one. */
  selectSlot: (slot: number) => void;
  /** Reports that the page that was current before has left the screen. */
  finishTurn: () => void;
  /** Shows another capture in the current slot. */
  showCapture: (captureId: string) => void;
}

/** A window, and the id of the capture that it was read for. */
interface ShownWindow {
  window: CaptureWindow;
  id: string;
}

function createPage(entry: WindowEntry, slot: number): Page {
  const { capture, lineBoxes } = entry;
  const hasSize = capture !== null && capture.width > 0 && capture.height > 0;
  const { width, height } = hasSize ? capture : PLACEHOLDER_SIZE;
  return { ...entry, image: { slot, width, height, focusY: lineBoxes[0]?.y ?? null } };
}

/** Tracks the shown capture by id, so that changes to the list never move it. Null while loading. */
export function usePager(query: CaptureQuery | null, initialCaptureId: string): Pager | null {
  const [cursor, setCursor] = useState({ id: initialCaptureId, slot: 0 });
  const [lastIndex, setLastIndex] = useState<number | null>(null);
  // A capture that has left the list is in no later window, yet it has to slide out.
  const [outgoingPage, setOutgoingPage] = useState<Page | null>(null);
  const [shownWindow, setShownWindow] = useState<ShownWindow | null>(null);

  const { data, error } = useLibraryQuery({
    key: ['captureWindow', query, cursor.id],
    read: (database) => readCaptureWindow(database, query, cursor.id, lastIndex),
  });
  if (error) throw error;
  if (data && data !== shownWindow?.window) setShownWindow({ window: data, id: cursor.id });
  if (!shownWindow) return null;

  // Until the cursor's own window has been read, the previous one is shown.
  const { entries, firstIndex, totalCount } = shownWindow.window;
  const shownId = entries.some(({ id }) => id === cursor.id) ? cursor.id : shownWindow.id;
  const position = entries.findIndex(({ id }) => id === shownId);
  const index = firstIndex + position;
  if (index !== lastIndex && (totalCount > 1 || lastIndex !== null)) setLastIndex(index);

  const pages = [-1, 0, 1].flatMap((offset) => {
    const slot = cursor.slot + offset;
    if (offset !== 0 && outgoingPage?.image.slot === slot) return outgoingPage;
    const entry = entries[position + offset];
    const isOutgoing = offset !== 0 && entry?.id === outgoingPage?.id;
    return entry && !isOutgoing ? createPage(entry, slot) : [];
  });
  const current = pages.find(({ image }) => image.slot === cursor.slot) as Page;
  const slots = pages.map(({ image }) => image.slot);

  return {
    current,
    pages,
    slots: { min: Math.min(...slots), current: cursor.slot, max: Math.max(...slots) },
    index,
    totalCount,
    selectSlot(slot) {
      const page = pages.find(({ image }) => image.slot === slot);
      if (!page || page === current) return;
      setOutgoingPage(current);
      setCursor({ id: page.id, slot });
    },
    finishTurn: () => setOutgoingPage(null),
    showCapture(id) {
      setOutgoingPage(null);
      setCursor(({ slot }) => ({ id, slot }));
    },
  };
}
