import type { Collection } from '@/library/collections';

export function CollectionScreen(_props: { collection: Collection }): null {
  return null;
}
