import { useState } from 'react';

import { listCanvasEntries, type CanvasEntry } from '@/library/queries/canvas';
import { useLibraryQuery } from '@/stores/libraryQuery';

export interface CanvasContent {
  /** From back to front. */
  entries: CanvasEntry[];
  /** Resolves with the stored entries, once they are the ones shown. */
  reload: () => Promise<CanvasEntry[]>;
  /** Shows `entry`, whatever happens to its record, until `unpinEntry` is called with it. */
  pinEntry: (entry: CanvasEntry) => void;
  unpinEntry: (entry: CanvasEntry) => void;
}

function applyPins(entries: CanvasEntry[], pins: readonly CanvasEntry[]): CanvasEntry[] {
  if (pins.length === 0) return entries;
  const entriesById = new Map([...entries, ...pins].map((entry) => [entry.id, entry]));
  return [...entriesById.values()];
}

/** `content` is null while the board loads, and after its first read has failed. */
export function useCanvasEntries(boardId: string): {
  content: CanvasContent | null;
  isError: boolean;
  retry: () => void;
} {
  const [pins, setPins] = useState<CanvasEntry[]>([]);
  const { data, isError, refetch } = useLibraryQuery({
    key: ['canvasEntries', boardId],
    read: (database) => listCanvasEntries(database, boardId),
    topics: ['canvasItem', 'capture'],
  });

  const content: CanvasContent | undefined = data && {
    entries: applyPins(data, pins),
    reload: async () => (await refetch()).data ?? [],
    pinEntry: (entry) => setPins((all) => [...all.filter(({ id }) => id !== entry.id), entry]),
    unpinEntry: (entry) => setPins((all) => all.filter((pin) => pin !== entry)),
  };
  return { content: content ?? null, isError, retry: () => void refetch() };
}
