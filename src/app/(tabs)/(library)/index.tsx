import type { ReactElement } from 'react';

import { CollectionScreen } from '@/components/grid/CollectionScreen';
import { HomeScreen } from '@/components/home/HomeScreen';
import { useWindowLayout } from '@/navigation/useWindowLayout';

export default function LibraryRoute(): ReactElement {
  // On a tablet the home is the sidebar.
  return useWindowLayout().isTabletLayout ? <CollectionScreen collection="all" /> : <HomeScreen />;
}
