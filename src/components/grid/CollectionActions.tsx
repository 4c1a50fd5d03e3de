import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/import/AddButton';
import { PasteButton } from '@/components/import/PasteButton';
import { IconButton } from '@/components/ui/IconButton';
import type { Collection } from '@/library/collections';
import { openSearch } from '@/navigation/routes';

import { DensityButton } from './DensityButton';
import type { Selection } from './selection/selection';
import type { Columns } from './useColumns';

interface CollectionActionsProps {
  collection: Collection;
  columns: Columns;
  selection: Selection;
  isEmpty: boolean;
  variant: 'plain' | 'raised';
}

/** The frequent actions: in the context bar on a phone in portrait, and otherwise in the header. */
export function CollectionActions({
  collection,
  columns,
  selection,
  isEmpty,
  variant,
}: CollectionActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PasteButton collection={collection} />
      <AddButton collection={collection} variant={variant} />
      <IconButton
        variant={variant}
        icon="search"
        label={t('grid.search')}
        disabled={isEmpty}
        onPress={() => openSearch({ collection })}
      />
      <DensityButton columns={columns} variant={variant} />
      <IconButton
        variant={variant}
        icon="checkmark-circle-outline"
        label={t('grid.selection.start')}
        disabled={isEmpty}
        onPress={() => selection.select()}
      />
    </>
  );
}
