import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useWindowLayout } from '@/navigation/useWindowLayout';

export const unstable_settings = { anchor: 'index' };

export default function LibraryLayout(): ReactElement {
  const { isTabletLayout } = useWindowLayout();
  return (
    // The sidebar switches content, so on a tablet nothing slides.
    <Stack screenOptions={{ headerShown: false, animation: isTabletLayout ? 'none' : 'default' }}>
      <Stack.Screen name="index" />
      {/* A collection replaces the previous one instead of piling grids up in memory. */}
      <Stack.Screen name="collection/[collection]" dangerouslySingular={(name) => name} />
    </Stack>
  );
}
