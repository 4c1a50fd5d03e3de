import { v5 as createUuidV5 } from 'uuid';

/** Returns the form of a tag name under which two names count as the same tag. */
export function normalizeTagName(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Two offline devices that add the same name create one tag. */
export function deriveTagId(name: string): string {
  return createUuidV5(`tearsheet:tag:${normalizeTagName(name)}`, createUuidV5.URL);
}

/** Two offline devices that move the same capture to a canvas create one item. */
export function deriveCanvasItemId(boardId: string, captureId: string): string {
  return createUuidV5(`tearsheet:canvas-item:${boardId}:${captureId}`, createUuidV5.URL);
}
