import type { CanvasItem, Capture } from '@/api/records';
import { deriveCanvasItemId } from '@/library/derivedIds';

import { getSampleId } from './ids';

const IMAGES = [
  { name: 'dunes', x: 0, y: 130, w: 570 },
  { name: 'oranges', x: 594, y: 130, w: 380 },
  { name: 'jazz-poster', x: 1010, y: 20, w: 350 },
  { name: 'slot-canyon', x: 0, y: 550, w: 260 },
  { name: 'blue-ridges', x: 284, y: 620, w: 512 },
  { name: 'coffee-bags', x: 820, y: 550, w: 440 },
];

const TEXTS: Pick<CanvasItem, 'kind' | 'text' | 'x' | 'y' | 'w' | 'h'>[] = [
  { kind: 'title', text: 'Autumn campaign', x: 0, y: 0, w: 760, h: 64 },
  {
    kind: 'text',
    text: 'Low sun against deep navy. Keep the type quiet.',
    x: 0,
    y: 68,
    w: 760,
    h: 36,
  },
  {
    kind: 'note',
    text: 'Shoot in the last hour of light, for the long shadows.',
    x: 310,
    y: 474,
    w: 236,
    h: 116,
  },
  {
    kind: 'note',
    text: 'One orange, one navy. Cream for everything else.',
    x: 1180,
    y: 834,
    w: 220,
    h: 116,
  },
];

export function buildMoodboardItems(captures: Capture[], modifiedAt: string): CanvasItem[] {
  const boardId = getSampleId('board', 'Moodboard');
  const images = IMAGES.map(({ name, ...frame }) => {
    const capture = captures.find(({ id }) => id === getSampleId('capture', name));
    if (!capture) throw new Error(`No design is named "${name}".`);
    const h = Math.round((frame.w * capture.height) / capture.width);
    return { kind: 'image' as const, captureId: capture.id, text: null, ...frame, h };
  });
  return [...images, ...TEXTS.map((item) => ({ ...item, captureId: null }))].map((item, z) => ({
    id: item.captureId
      ? deriveCanvasItemId(boardId, item.captureId)
      : getSampleId('canvasItem', String(z)),
    boardId,
    ...item,
    z,
    modifiedAt,
    deleted: false,
  }));
}
