import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ColorDots } from '@/components/ui/ColorDots';
import type { SavedSearchEntry } from '@/library/queries/savedSearches';
import { openSearch } from '@/navigation/routes';

import { useSavedSearchCount } from '../useSavedSearches';

interface SavedSearchChipProps {
  search: SavedSearchEntry;
  onLongPress: () => void;
}

export function SavedSearchChip({ search, onLongPress }: SavedSearchChipProps): ReactElement {
  const hasColors = search.colors.length > 0;
  return (
    <Chip
      label={search.name}
      icon={hasColors ? undefined : 'search'}
      leading={hasColors && <ColorDots colors={search.colors} />}
      count={useSavedSearchCount(search.captureQuery)}
      onPress={() => openSearch(search.captureQuery, search.id)}
      onLongPress={onLongPress}
    />
  );
}
