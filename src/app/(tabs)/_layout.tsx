import type { ReactElement } from 'react';

import { LibraryGate } from '@/components/shell/LibraryGate';
import { TabsLayout } from '@/components/shell/TabsLayout';

export default function TabsRoute(): ReactElement {
  return (
    <LibraryGate>
      <TabsLayout />
    </LibraryGate>
  );
}
