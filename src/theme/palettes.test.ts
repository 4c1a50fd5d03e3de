import { wcagContrast } from 'culori';

import { imageOverlayColors, monogramColors, palettes } from './palettes';

const MIN_CONTRAST = 4.5;

describe.each(Object.entries(palettes))('%s palette', (_name, palette) => {
  test.each(['text', 'textMuted', 'textSubtle', 'accent', 'danger'] as const)(
    '%s is legible on every background',
    (token) => {
      for (const background of [palette.background, palette.surface, palette.surfaceRaised]) {
        expect(wcagContrast(palette[token], background)).toBeGreaterThanOrEqual(MIN_CONTRAST);
      }
    },
  );

  test.each(['text', 'textMuted', 'accent'] as const)('%s is legible when selected', (token) => {
    expect(wcagContrast(palette[token], palette.surfaceSelected)).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });

  test('onAccent is legible on the accent', () => {
    expect(wcagContrast(palette.onAccent, palette.accent)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

test.each(monogramColors)('a monogram is legible on %s', (color) => {
  expect(wcagContrast(imageOverlayColors.foreground, color)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
