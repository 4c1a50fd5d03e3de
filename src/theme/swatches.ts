/**
 * The preset search colors. They are less saturated than the primaries, because a color matches only
 * within a delta E of 30 and few photographs contain a primary.
 */
export const swatches = {
  red: '#cb3427',
  orange: '#e2762d',
  yellow: '#f2b81f',
  green: '#528d3e',
  teal: '#2a9fab',
  blue: '#3563c2',
  purple: '#8650b4',
  pink: '#d9659a',
  sky: '#7fb4e6',
  navy: '#1d2b57',
  brown: '#7d5838',
  beige: '#efe0c0',
  white: '#f7f7f7',
  gray: '#969696',
  black: '#151719',
} as const;

export type SwatchName = keyof typeof swatches;

/** Colors of the marks and gradients that are drawn on top of a color. */
export const swatchMarkColors = {
  light: '#ffffff',
  dark: '#000000',
  thumbShadow: '0 0 0 1px rgba(0, 0, 0, 0.25), 0 2px 6px rgba(0, 0, 0, 0.35)',
};
