import { listSites, type NamedCount } from '@/library/queries/facets';
import { useLibraryQuery } from '@/stores/libraryQuery';

/** Returns every site of the library, most used first. */
export function useSites(): NamedCount[] | undefined {
  return useLibraryQuery({ key: ['sites'], read: listSites, topics: ['capture'] }).data;
}
