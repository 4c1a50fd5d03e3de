import { useWindowDimensions } from 'react-native';

/** Previews have their full height in a window at least this tall. */
const FULL_WINDOW_HEIGHT = 800;

/** Shrinks a preview in a short window, so that Save stays in view. */
export function usePreviewHeight(fullHeight: number): number {
  const { height } = useWindowDimensions();
  return Math.round(fullHeight * Math.min(1, height / FULL_WINDOW_HEIGHT));
}
