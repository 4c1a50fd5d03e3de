import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;
const MAX_REGULAR_FONT_SCALE = 1.15;

/** Whether a narrow window or large text leaves a bar no width for its full labels. */
export function useIsBarCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH || fontScale > MAX_REGULAR_FONT_SCALE;
}
