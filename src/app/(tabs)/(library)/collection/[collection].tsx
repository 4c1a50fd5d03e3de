import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CanvasOrGrid } from '@/components/canvas/CanvasOrGrid';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { parseCollection } from '@/library/collections';

export default function CollectionRoute(): ReactElement {
  const collection = parseCollection(useLocalSearchParams<{ collection: string }>().collection);
  return collection ? (
    <CanvasOrGrid key={collection} collection={collection} />
  ) : (
    <NotFoundScreen />
  );
}
