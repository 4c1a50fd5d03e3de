import { playHaptic } from '@/components/ui/haptics';
import { i18n } from '@/i18n';
import { getColorName } from '@/images/colorNames';
import { convertHexToLab } from '@/images/lab';
import { MAX_SEARCH_COLOR_COUNT } from '@/library/inputRules';
import { refineSearch, useSearchStore } from '@/stores/searchStore';
import { showToast } from '@/stores/toastStore';
import { swatches, type SwatchName } from '@/theme/swatches';

export const SWATCH_NAMES = Object.keys(swatches) as SwatchName[];

export function findSwatchName(color: string): SwatchName | undefined {
  return SWATCH_NAMES.find((name) => swatches[name] === color);
}

/** Returns the name of a swatch, or the basic color name nearest to a custom color. */
export function describeColor(color: string): string {
  const name = findSwatchName(color) ?? (getColorName(convertHexToLab(color)) as SwatchName);
  return i18n.t(`search.colors.names.${name}`);
}

/** Wraps the start of a color choice, to say at once when the search has no room for it. */
export function guardColorLimit(chooseColor: () => void): () => void {
  return () => {
    if (useSearchStore.getState().query.colors.length < MAX_SEARCH_COLOR_COUNT) {
      chooseColor();
      return;
    }
    playHaptic('refusal');
    showToast({ message: i18n.t('search.colors.limit') });
  };
}

/** Adds a lowercase `#rrggbb` color to the current search, unless it has three already. */
export function addSearchColor(color: string): void {
  const { colors } = useSearchStore.getState().query;
  if (colors.includes(color)) return;
  guardColorLimit(() => {
    playHaptic('selection');
    refineSearch({ colors: [...colors, color] });
  })();
}

export function removeSearchColor(color: string): void {
  const { colors } = useSearchStore.getState().query;
  playHaptic('selection');
  refineSearch({ colors: colors.filter((other) => other !== color) });
}
