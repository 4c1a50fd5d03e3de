import fc from 'fast-check';

import { layout } from '@/theme/metrics';

import { MIN_PAGE_SIZE } from '../paging/pages';
import { layOutMasonry } from './masonry';

const METRICS = { contentWidth: 208, columnCount: 2, captionHeight: 0 };
const HEIGHT_STEP = 200;

const anySizes = fc.array(
  fc.record({
    width: fc.integer({ min: 0, max: 4000 }),
    height: fc.integer({ min: 0, max: 6000 }),
  }),
  { minLength: MIN_PAGE_SIZE, maxLength: 150 },
);
const anyMetrics = fc.record({
  contentWidth: fc.integer({ min: 500, max: 1400 }),
  columnCount: fc.integer({ min: 2, max: 7 }),
  captionHeight: fc.constantFrom(0, 28),
});

test('each image goes into the shortest column, at its own aspect ratio', () => {
  const sizes = [150, 60, 100].map((height) => ({ width: 100, height }));

  expect(layOutMasonry(sizes, METRICS).frames).toEqual([
    { x: 0, y: 0, width: 100, height: 150 },
    { x: 108, y: 0, width: 100, height: 60 },
    { x: 108, y: 68, width: 100, height: 100 },
  ]);
});

test.each([
  ['a very tall image is cropped', 790, 36_000, 180],
  ['a very wide image has a minimum height', 4000, 100, 50],
  ['a link without a cover gets a card', 0, 0, 75],
])('%s', (_name, width, height, expectedHeight) => {
  expect(layOutMasonry([{ width, height }], METRICS).frames[0]?.height).toBe(expectedHeight);
});

test('a leveled page has one gap below every tile, down to the next page', () => {
  fc.assert(
    fc.property(anySizes, anyMetrics, (sizes, metrics) => {
      const { frames, height } = layOutMasonry(sizes, metrics, HEIGHT_STEP);
      const bottomsByColumn = new Map<number, number>();
      for (const frame of frames) {
        expect(frame.y).toBe(bottomsByColumn.get(frame.x) ?? 0);
        bottomsByColumn.set(
          frame.x,
          frame.y + frame.height + metrics.captionHeight + layout.tileGap,
        );
      }

      expect([...bottomsByColumn.values()]).toEqual(Array(metrics.columnCount).fill(height));
      expect(height % HEIGHT_STEP).toBe(0);
    }),
    { seed: 1, numRuns: 50 },
  );
});
