import { decode } from 'blurhash';

import { buildStripes } from '../../dev/fixtures/pixels';
import { computeBlurhash } from './blurhash';

const SQUARE = { width: 1000, height: 1000 };

test('shows the colors where they are', () => {
  const hash = computeBlurhash(buildStripes(['#ff0000', 25], ['#0000ff', 25]), SQUARE);

  const [topRed, , topBlue, , bottomRed, , bottomBlue] = decode(hash, 1, 2);

  expect(topRed).toBeGreaterThan(topBlue!);
  expect(bottomBlue! - bottomRed!).toBeGreaterThan(topBlue! - topRed!);
});

test('shows only the top of a tall image, as its thumbnail does', () => {
  const tallSize = { width: 100, height: 2200 };

  expect(computeBlurhash(buildStripes(['#ff0000', 10], ['#0000ff', 40]), tallSize)).toBe(
    computeBlurhash(buildStripes(['#ff0000', 50]), tallSize),
  );
});

test('shows transparency as gray, whatever color it hides', () => {
  expect(computeBlurhash(buildStripes(['#ff000000', 1]), SQUARE)).toBe(
    computeBlurhash(buildStripes(['#808080', 1]), SQUARE),
  );
});
