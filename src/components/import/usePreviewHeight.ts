import { useWindowDimensions } from 'react-native';

import { clamp } from '@/utils/clamp';

/** Previews have their full height in a window at least this tall. */
const FULL_WINDOW_HEIGHT = 800;
const MIN_SCALE = 0.7;

/** Shrinks a preview in a short window, so that Save stays in view. */
export function usePreviewHeight(fullHeight: number): number {
  const { height } = useWindowDimensions();
  return Math.round(fullHeight * clamp(height / FULL_WINDOW_HEIGHT, MIN_SCALE, 1));
}
