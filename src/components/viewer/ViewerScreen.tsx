import type { ReactElement } from 'react';

import type { CaptureQuery } from '@/library/collections';
import { PaletteContext, palettes } from '@/theme';

import { usePager } from './usePager';
import { Viewer } from './Viewer';

interface ViewerScreenProps {
  captureId: string;
  /** The list to page through. Null opens the capture alone, with the eyedropper. */
  query: CaptureQuery | null;
}

/** Dark in every theme, so that the controls are no brighter than the image. */
export function ViewerScreen({ captureId, query }: ViewerScreenProps): ReactElement | null {
  const pager = usePager(query, captureId);
  if (!pager) return null;
  return (
    <PaletteContext value={palettes.dark}>
      <Viewer pager={pager} query={query} />
    </PaletteContext>
  );
}
