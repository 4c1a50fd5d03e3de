import type { ImageSegment } from '@/images/renditions';
import { clamp } from '@/utils/clamp';

import { getAnchor, getCenter, type PageImage } from './geometry';
import { useUiThreadValue } from './useUiThreadValue';
import { readImageRect, type ViewerMotion } from './viewerMotion';

/** Returns the index of the one of `parts` that is in the middle of the screen. */
export function useVisiblePartIndex(
  values: ViewerMotion,
  image: PageImage,
  parts: readonly ImageSegment[],
): number {
  const partFraction = (parts[0]?.height ?? image.height) / image.height;
  const index = useUiThreadValue(
    () => {
      'worklet';
      const { y } = getAnchor(readImageRect(values, image), getCenter(values.bounds.get()));
      return Math.floor(y / partFraction);
    },
    Math.floor((image.focusY ?? 0) / partFraction),
  );
  return clamp(index, 0, parts.length - 1);
}
