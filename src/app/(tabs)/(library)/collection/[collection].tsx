import type { ReactElement } from 'react';

import { CanvasOrGrid } from '@/components/canvas/CanvasOrGrid';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { parseCollection } from '@/library/collections';
import { useRouteParams } from '@/navigation/useRouteParams';

export default function CollectionRoute(): ReactElement {
  const collection = parseCollection(useRouteParams().collection);
  return collection ? (
    <CanvasOrGrid key={collection} collection={collection} />
  ) : (
    <NotFoundScreen />
  );
}
