import { Dimensions, useWindowDimensions } from 'react-native';

import { getWindowLayout, isTabletSize, type WindowLayout } from './windowLayout';

export function useWindowLayout(): WindowLayout {
  return getWindowLayout(useWindowDimensions());
}

/** Follows the screen, not the window, so that a tablet stays one in split view. */
export function useIsTabletDevice(): boolean {
  const windowSize = useWindowDimensions();
  // A foldable changes its screen at run time, and its window changes with it.
  return isTabletSize(windowSize) || isTabletSize(Dimensions.get('screen'));
}
