import { getWindowLayout } from './windowLayout';

test.each([
  ['a phone in portrait', 390, 844, 'tabs'],
  ['a phone in landscape', 844, 390, 'rail'],
  ['a narrow split view on a tablet', 507, 820, 'tabs'],
  ['a tablet in portrait', 820, 1180, 'sidebar'],
  ['the smallest tablet window', 960, 600, 'sidebar'],
])('%s (%i x %i) navigates with %s', (_name, width, height, expectedKind) => {
  expect(getWindowLayout({ width, height }).navigationKind).toBe(expectedKind);
});
