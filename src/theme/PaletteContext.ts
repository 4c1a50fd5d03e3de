import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { palettes, type Palette } from './palettes';

/** The root provides the user's theme. A subtree, such as the viewer, can provide another. */
export const PaletteContext = createContext<Palette>(palettes.dark);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Returns a hook whose style sheet is built once for each palette. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new Map(
    Object.values(palettes).map((palette) => [palette, StyleSheet.create(buildStyles(palette))]),
  );
  return function useStyles() {
    return stylesByPalette.get(usePalette()) as Styles;
  };
}
