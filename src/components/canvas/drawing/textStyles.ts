import type { CanvasItem } from '@/api/records';
import { fonts, type Palette } from '@/theme';
import { canvasColors } from '@/theme/canvasColors';

export type TextKind = Exclude<CanvasItem['kind'], 'image'>;

/** In board units, so the system's text size does not change a layout. */
export const TEXT_STYLES = {
  title: { fontFamily: fonts.bold, fontSize: 48, lineHeight: 58, letterSpacing: -1.2, padding: 0 },
  text: { fontFamily: fonts.regular, fontSize: 20, lineHeight: 28, letterSpacing: 0, padding: 0 },
  note: { fontFamily: fonts.regular, fontSize: 18, lineHeight: 26, letterSpacing: 0, padding: 16 },
} as const;

export const CORNER_RADII = { image: 10, title: 6, text: 6, note: 6 } as const;

export function getTextColor(kind: TextKind, palette: Palette): string {
  return { title: palette.text, text: palette.textMuted, note: canvasColors.noteText }[kind];
}
