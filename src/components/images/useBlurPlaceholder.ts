import type { ImageSource } from 'expo-image';
import { useState } from 'react';

import type { Capture } from '@/api/records';

/** A blurhash has at most nine components a side, so more pixels add only decoding time. */
const BLUR_SIZE = { width: 12, height: 12 };

/**
 * Returns the blur to show until the thumbnail at `uri` has been drawn. A thumbnail that was on the
 * device from the start gets none, which avoids a decode for each tile that scrolls into view.
 */
export function useBlurPlaceholder(
  capture: Pick<Capture, 'id' | 'blurhash'> | undefined,
  uri: string | null,
): ImageSource | null {
  const [uncachedId, setUncachedId] = useState<string>();
  if (uri === null && uncachedId !== capture?.id) setUncachedId(capture?.id);
  if (!capture?.blurhash || (uri !== null && uncachedId !== capture.id)) return null;
  return { blurhash: capture.blurhash, ...BLUR_SIZE };
}
