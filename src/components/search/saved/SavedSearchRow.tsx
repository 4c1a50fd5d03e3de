import type { ReactElement } from 'react';

import { Row, type RowProps } from '@/components/ui/Row';
import type { SavedSearchEntry } from '@/library/queries/savedSearches';
import { openSearch } from '@/navigation/routes';

import { SearchTile } from '../SearchTile';
import { useSavedSearchCount } from '../useSavedSearches';

export function SavedSearchRow({
  search,
  ...props
}: Partial<RowProps> & { search: SavedSearchEntry }): ReactElement {
  return (
    <Row
      label={search.name}
      leading={<SearchTile colors={search.colors} icon="search" />}
      count={useSavedSearchCount(search.captureQuery)}
      onPress={() => openSearch(search.captureQuery, search.id)}
      {...props}
    />
  );
}
