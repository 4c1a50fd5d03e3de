export { layout, radius, spacing } from './metrics';
export { motion } from './motion';
export { createStylesHook, PaletteContext, usePalette } from './PaletteContext';
export { imageOverlayColors, monogramColors, palettes, type Palette } from './palettes';
export { fonts, MAX_FONT_SCALE, textVariants, type TextVariant } from './typography';
