import { listDescriptors, listTags } from '@/library/queries/facets';
import type { SearchVocabulary } from '@/library/searchSuggestions';
import { useLibraryQuery } from '@/stores/libraryQuery';

import { useSites } from './useSites';

/** Returns undefined until all three lists have loaded. */
export function useSearchVocabulary(): SearchVocabulary | undefined {
  const sites = useSites();
  const words = useLibraryQuery({
    key: ['searchWords'],
    read: (database) =>
      database.read(async (reader) => ({
        tag: (await listTags(reader)).filter(({ captureCount }) => captureCount > 0),
        descriptor: await listDescriptors(reader),
      })),
    topics: ['capture', 'tag'],
  }).data;
  return sites && words && { ...words, site: sites };
}
