export interface Palette {
  isDark: boolean;
  background: string;
  surface: string;
  surfaceRaised: string;
  /** The accent mixed about 20% into a raised surface. */
  surfaceSelected: string;
  border: string;
  borderStrong: string;
  text: string;
  textMuted: string;
  textSubtle: string;
  accent: string;
  onAccent: string;
  danger: string;
  pressOverlay: string;
  /** Behind selected text. */
  textHighlight: string;
  /** Dims the screen behind a sheet or dialog. */
  scrim: string;
  /** A `boxShadow` value for floating bars, dialogs and toasts. */
  floatingShadow: string;
}

const dark: Palette = {
  isDark: true,
  background: '#080a10',
  surface: '#0f131d',
  surfaceRaised: '#171d2e',
  surfaceSelected: '#453339',
  border: 'rgba(130, 150, 198, 0.17)',
  borderStrong: 'rgba(130, 150, 198, 0.34)',
  text: '#e6eaf4',
  textMuted: '#97a3bf',
  textSubtle: '#7d89a6',
  accent: '#ff8a65',
  onAccent: '#14090a',
  danger: '#ff8092',
  pressOverlay: 'rgba(230, 234, 244, 0.1)',
  textHighlight: 'rgba(255, 138, 101, 0.35)',
  scrim: 'rgba(2, 3, 6, 0.66)',
  floatingShadow: '0 8px 28px rgba(0, 0, 0, 0.5)',
};

const light: Palette = {
  isDark: false,
  background: '#f5f6fa',
  surface: '#ffffff',
  surfaceRaised: '#e6eaf3',
  surfaceSelected: '#f5e1da',
  border: 'rgba(52, 74, 130, 0.16)',
  borderStrong: 'rgba(52, 74, 130, 0.3)',
  text: '#161c2c',
  textMuted: '#4a5673',
  textSubtle: '#5d6885',
  accent: '#b93a17',
  onAccent: '#ffffff',
  danger: '#b81d3c',
  pressOverlay: 'rgba(22, 28, 44, 0.08)',
  textHighlight: 'rgba(185, 58, 23, 0.25)',
  scrim: 'rgba(22, 28, 44, 0.42)',
  floatingShadow: '0 8px 28px rgba(22, 28, 44, 0.16)',
};

const black: Palette = {
  ...dark,
  background: '#000000',
  surface: '#090b11',
  surfaceRaised: '#131826',
};

export const palettes = { dark, light, black };

/** Colors of marks drawn on top of a capture, which do not depend on the theme. */
export const imageOverlayColors = {
  foreground: '#ffffff',
  background: 'rgba(8, 10, 16, 0.68)',
};

/** Each has a contrast of at least 4.5:1 with `imageOverlayColors.foreground`. */
export const monogramColors = [
  '#c23b35',
  '#b4531a',
  '#8a6a12',
  '#357a3f',
  '#1f7a8c',
  '#4560d0',
  '#7a4cc2',
  '#b23a7d',
] as const;
