import { useGlobalSearchParams, usePathname } from 'expo-router';

import { parseCollection, type Collection } from '@/library/collections';

/** Returns the collection that the tablet shows beside its sidebar, if any. */
export function useActiveCollection(): Collection | null {
  const pathname = usePathname();
  const { collection } = useGlobalSearchParams<{ collection?: string }>();
  if (pathname === '/') return 'all';
  return pathname.startsWith('/collection/') ? parseCollection(collection) : null;
}
