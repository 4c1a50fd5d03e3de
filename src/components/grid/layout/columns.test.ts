import { getColumnRange } from './columns';

test.each([
  ['a 320 dp phone', 288, false, 2],
  ['a 390 dp phone', 358, false, 3],
  ['a phone in landscape', 736, false, 3],
  ['the smallest tablet beside its sidebar', 264, true, 4],
  ['an 820 dp tablet without its sidebar', 696, true, 5],
  ['an 1180 dp tablet', 844, true, 6],
  ['a desktop-sized window', 2000, true, 7],
])('%s (%i dp of content)', (_name, contentWidth, isTabletLayout, expectedCount) => {
  expect(getColumnRange(contentWidth, isTabletLayout).standard).toBe(expectedCount);
});
